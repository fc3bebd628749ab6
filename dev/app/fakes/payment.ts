import type { CardSheetResult, PaymentAdapters } from "@lapwing/mobile/src/adapters/payment";
import { createElement } from "react";
import { callControl } from "../control";
import { FakeCardSheet, type SheetIntent } from "./FakeCardSheet";
import { showSystemSheet } from "./systemSheet";

export const fakePaymentAdapters: PaymentAdapters = {
    cardSheet: {
        async presentSheet({ clientSecret }) {
            const updateIntent = (input: object): Promise<SheetIntent> =>
                callControl("/stripe/sheet", { ...input, clientSecret });
            const initialIntent = await updateIntent({});
            return showSystemSheet<CardSheetResult>("Card sheet", (close) =>
                createElement(FakeCardSheet, { initialIntent, updateIntent, close }),
            );
        },
    },
};
