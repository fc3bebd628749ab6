// TODO: implement.
export type PaymentProcessor = object;
