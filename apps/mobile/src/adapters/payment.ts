import type { PaymentSession } from "@lapwing/core";

/** `canceled` can follow a successful payment, so only the server can tell whether the card was charged. */
export type CardSheetResult = "completed" | "canceled" | "failed";

export type CardSheetAdapter = {
    /** Sends a card straight to the processor, with 3-D Secure if needed. A decline keeps the sheet open. */
    presentSheet(session: PaymentSession): Promise<CardSheetResult>;
};

export type PaymentAdapters = { cardSheet: CardSheetAdapter };
