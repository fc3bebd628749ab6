// TODO: implement.
import type { PaymentProcessor } from "@lapwing/server/adapters/paymentProcessor";
import { Router } from "express";

export type FakeStripe = { processor: PaymentProcessor; controlRouter: Router; close(): Promise<void> };

export async function startFakeStripe(_apiUrl: string): Promise<FakeStripe> {
    return { processor: {}, controlRouter: Router(), close: async () => undefined };
}
