export type TestCard = {
    number: string;
    label: string;
    error?: { code: string; decline_code?: string; message: string };
};

/** Stripe's published test cards, with the errors that it documents for them. */
export const TEST_CARDS = {
    approved: { number: "4242424242424242", label: "Approved" },
    threeDSecure: { number: "4000000000003220", label: "3-D Secure" },
    declined: {
        number: "4000000000000002",
        label: "Declined",
        error: { code: "card_declined", decline_code: "generic_decline", message: "Your card was declined." },
    },
    insufficientFunds: {
        number: "4000000000009995",
        label: "Insufficient funds",
        error: {
            code: "card_declined",
            decline_code: "insufficient_funds",
            message: "Your card has insufficient funds.",
        },
    },
    expired: {
        number: "4000000000000069",
        label: "Expired",
        error: { code: "expired_card", message: "Your card has expired." },
    },
    incorrectCvc: {
        number: "4000000000000127",
        label: "Wrong security code",
        error: { code: "incorrect_cvc", message: "Your card's security code is incorrect." },
    },
    refundFails: { number: "4000000000005126", label: "Refund fails later" },
} satisfies Record<string, TestCard>;
