// TODO: implement.
import type { PaymentAdapters } from "@lapwing/mobile/src/adapters/payment";

export const fakePaymentAdapters: PaymentAdapters = {};
