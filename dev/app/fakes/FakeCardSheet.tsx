import { formatMoney } from "@lapwing/core";
import type { CardSheetResult } from "@lapwing/mobile/src/adapters/payment";
import { useState, type ReactNode } from "react";
import type { FakeIntent } from "../../server/fakes/stripe/StripeAccount";
import { TEST_CARDS } from "../../shared/testCards";
import "./cardSheet.css";

export type SheetIntent = Pick<FakeIntent, "status" | "amount" | "currency" | "last_payment_error">;

type Props = {
    initialIntent: SheetIntent;
    updateIntent(input: { cardNumber: string } | { isAuthenticated: boolean }): Promise<SheetIntent>;
    close(result: CardSheetResult): void;
};

/** Stands for Stripe's PaymentSheet: it talks only to the processor, and stays open after a decline. */
export function FakeCardSheet({ initialIntent, updateIntent, close }: Props): ReactNode {
    const [intent, setIntent] = useState<SheetIntent>({
        ...initialIntent,
        status: "requires_payment_method",
        last_payment_error: null,
    });
    const [cardNumber, setCardNumber] = useState("");
    const amount = formatMoney(intent.amount, intent.currency.toUpperCase(), "en-GB");

    const submitInput = (input: Parameters<Props["updateIntent"]>[0]): void =>
        void updateIntent(input).then(
            (nextIntent) => {
                if (nextIntent.status.startsWith("requires_")) setIntent(nextIntent);
                else close(nextIntent.status === "succeeded" ? "completed" : "failed");
            },
            () => close("failed"),
        );

    if (intent.status === "requires_action") {
        return (
            <div className="card-sheet">
                <p>3-D Secure: your bank asks you to confirm {amount} to Lapwing.</p>
                <button className="primary" onClick={() => submitInput({ isAuthenticated: true })}>
                    Approve
                </button>
                <button onClick={() => submitInput({ isAuthenticated: false })}>Refuse</button>
            </div>
        );
    }
    return (
        <div className="card-sheet">
            <label>
                Card number
                <input inputMode="numeric" value={cardNumber} onChange={({ target }) => setCardNumber(target.value)} />
            </label>
            <div className="button-row" role="group" aria-label="Test cards">
                {Object.values(TEST_CARDS).map(({ number, label }) => (
                    <button key={number} aria-pressed={number === cardNumber} onClick={() => setCardNumber(number)}>
                        {label}
                    </button>
                ))}
            </div>
            {intent.last_payment_error && <p role="alert">{intent.last_payment_error.message}</p>}
            <button className="primary" disabled={cardNumber === ""} onClick={() => submitInput({ cardNumber })}>
                Pay {amount}
            </button>
            <button onClick={() => close("canceled")}>Close</button>
        </div>
    );
}
