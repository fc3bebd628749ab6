// TODO: implement.
export type PaymentAdapters = object;
