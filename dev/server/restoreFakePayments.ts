import type { DevBackend } from "./startDevBackend";

/** The fake processor keeps its state in memory. This recreates the charges of earlier runs, so they can be refunded. */
export async function restoreFakePayments({ database, stripe }: DevBackend): Promise<void> {
    const orders = await database.selectFrom("orders").selectAll().where("status", "=", "paid").execute();
    for (const { id, paymentRef, totalMinor: amount, currency } of orders) {
        const params = { amount, currency: currency.toLowerCase(), metadata: { order_id: id } };
        const intent = stripe.account.createIntent(params, paymentRef ?? undefined);
        Object.assign(intent, { status: "succeeded", amount_received: amount });
    }
}
