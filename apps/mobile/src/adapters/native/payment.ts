// TODO: implement.
import type { PaymentAdapters } from "../payment";

export const paymentAdapters: PaymentAdapters = {};
