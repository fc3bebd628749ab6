import { MINUTE_MS } from "@lapwing/core";
import { createTestClient } from "@lapwing/dev/server/testClient";
import { buildOrderRequest, buyProducts, insertProduct, startOrder } from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { test } from "@lapwing/dev/test/shopTest";
import fc from "fast-check";
import { expect } from "vitest";

/** Declines one card and charges another, and returns the two undelivered events. */
function declineThenCharge({ account, webhooks }, clientSecret) {
    webhooks.isHolding = true;
    account.confirmIntent(clientSecret, TEST_CARDS.declined.number);
    account.confirmIntent(clientSecret);
    const [decline, success] = webhooks.heldEvents.splice(0);
    return { decline, success };
}

test("each decline fails the order with its reason and leaves stock unchanged", async ({
    ana,
    product,
    stripe,
    shop,
}) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    for (const [cardNumber, failureReason] of [
        [TEST_CARDS.declined.number, "cardDeclined"],
        [TEST_CARDS.insufficientFunds.number, "insufficientFunds"],
        [TEST_CARDS.expired.number, "expiredCard"],
        [TEST_CARDS.incorrectCvc.number, "incorrectCvc"],
        ["1234", "incorrectNumber"],
        [TEST_CARDS.threeDSecure.number, "authenticationFailed"],
    ]) {
        const { status } = stripe.account.confirmIntent(clientSecret, cardNumber);
        if (status === "requires_action") stripe.account.authenticateIntent(clientSecret, false);
        await stripe.webhooks.waitUntilIdle();
        expect(await shop.getOrder(id)).toMatchObject({ status: "failed", failureReason });
    }
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });
    expect(shop.listMails()).toEqual([]);
});

test("decline and success events in any order, duplicated or concurrent, pay once", async ({
    backend,
    ana,
    stripe,
    shop,
}) => {
    const product = await insertProduct(backend, { stockBySize: { M: 100 } });
    const concurrentEvents = fc.array(fc.constantFrom("decline", "success"), { minLength: 1, maxLength: 5 });
    const schedules = fc
        .array(concurrentEvents, { maxLength: 3 })
        .filter((batches) => batches.flat().includes("success"));
    let orderCount = 0;
    await fc.assert(
        fc.asyncProperty(schedules, async (batches) => {
            const { id, clientSecret } = await startOrder(ana, [product]);
            const events = declineThenCharge(stripe, clientSecret);
            for (const names of batches) {
                const statuses = await Promise.all(names.map((name) => stripe.webhooks.deliverEvent(events[name])));
                expect(new Set(statuses)).toEqual(new Set([200]));
            }
            orderCount += 1;
            expect(await shop.getOrder(id)).toMatchObject({ status: "paid", failureReason: null });
            expect(await shop.getStock()).toEqual({ stock: 100 - orderCount, reserved: 0 });
            expect(shop.listMails()).toHaveLength(orderCount);
        }),
        { numRuns: 20, endOnFailure: true, examples: [[[["decline"], ["success"]]], [[["success"], ["decline"]]]] },
    );
});

test("events that arrive before the create call returns pay once", async ({ ana, product, stripe, shop }) => {
    stripe.faults.beforeResponse = async () => {
        const [intentId] = stripe.account.intents.keys();
        const { decline, success } = declineThenCharge(stripe, intentId);
        for (const event of [decline, success, success, decline]) await stripe.webhooks.deliverEvent(event);
    };
    const checkout = await ana.call("createOrder", { body: await buildOrderRequest(ana, [product]) });
    expect(checkout).toMatchObject({ order: { status: "paid" }, paymentSession: null });
    expect(await shop.getStock()).toEqual({ stock: 4, reserved: 0 });
    expect(shop.listMails()).toEqual(["is confirmed"]);
});

test("a webhook delayed past expiry finds its reservation kept", async ({ ana, ben, product, stripe, shop }) => {
    const { id, clientSecret } = await startOrder(ana, [{ ...product, quantity: 5 }]);
    const { success } = declineThenCharge(stripe, clientSecret);
    await shop.expireReservations();

    expect(await ana.call("checkOrderPayment", { params: { id } })).toMatchObject({
        status: "created",
        isConfirming: true,
    });
    expect(await shop.listProblems()).toEqual(["webhook missing"]);
    await expect(startOrder(ben, [product])).rejects.toThrow("out_of_stock");
    await expect(startOrder(ana, [product])).rejects.toThrow("payment_in_progress");
    await expect(ana.call("cancelOrder", { params: { id } })).rejects.toThrow("payment_in_progress");

    await stripe.webhooks.deliverEvent(success);
    expect(await shop.getOrder(id)).toMatchObject({ status: "paid", isConfirming: false });
    expect(await shop.getStock()).toEqual({ stock: 0, reserved: 0 });
    expect(await shop.listProblems()).toEqual([]);
});

test("a late success with no stock left is refunded automatically", async ({ backend, ana, product, stripe, shop }) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    const { success } = declineThenCharge(stripe, clientSecret);
    await shop.runSql("UPDATE product_variants SET stock = 0");
    await Promise.all([success, success].map((event) => stripe.webhooks.deliverEvent(event)));

    expect(await shop.getOrder(id)).toMatchObject({
        status: "refunded",
        failureReason: "soldOut",
        refundStatus: "succeeded",
    });
    expect(stripe.account.refunds).toMatchObject([{ amount: 3000 }]);
    expect(await shop.getStock()).toEqual({ stock: 0, reserved: 0 });
    expect(shop.listMails()).toEqual(["has been refunded"]);
    expect(backend.mailer.messages.at(-1).text).toContain("sold out");
});

test.for([
    { otherQuantity: 4, status: "paid", stock: 4 },
    { otherQuantity: 5, status: "refunded", stock: 5 },
])(
    "a success after its reservation was released is $status when others have reserved $otherQuantity of 5",
    async ({ otherQuantity, status, stock }, { ana, ben, product, stripe, shop }) => {
        const { id, clientSecret } = await startOrder(ana, [product]);
        const { success } = declineThenCharge(stripe, clientSecret);
        await shop.runSql("UPDATE orders SET status = 'failed', failure_reason = 'expired', reserved_until = NULL");
        await startOrder(ben, [{ ...product, quantity: otherQuantity }]);
        await stripe.webhooks.deliverEvent(success);
        expect((await shop.getOrder(id)).status).toBe(status);
        expect(await shop.getStock()).toEqual({ stock, reserved: otherQuantity });
    },
);

test("an unsigned, forged or stale webhook is refused", async ({ backend, ana, product, stripe, shop }) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    const { success } = declineThenCharge(stripe, clientSecret);
    for (const body of [undefined, { type: success.type, data: success }]) {
        expect((await createTestClient(backend.apiUrl).send("receivePaymentWebhook", { body })).status).toBe(400);
    }
    expect(await stripe.webhooks.deliverEvent(success, { secret: "whsec_other" })).toBe(400);
    expect(await stripe.webhooks.deliverEvent(success, { timestamp: Math.floor(Date.now() / 1000) - 301 })).toBe(400);
    expect((await shop.getOrder(id)).status).toBe("created");
});

test("a signed success for another amount, currency or intent pays nothing", async ({ ana, product, stripe, shop }) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    const { success } = declineThenCharge(stripe, clientSecret);
    for (const changes of [
        { amount_received: 2999 },
        { currency: "huf" },
        { id: "pi_other" },
        { id: "pi_other", metadata: {} },
    ]) {
        expect(await stripe.webhooks.deliverEvent({ ...success, object: { ...success.object, ...changes } })).toBe(200);
    }
    expect((await shop.getOrder(id)).status).toBe("created");
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });
    expect(await shop.listProblems()).toEqual(["payment mismatch"]);
});

test("a mail outage delays the receipt but not the order", async ({ backend, ana, product, shop }) => {
    backend.mailer.isFailing = true;
    expect((await buyProducts(backend, ana, [{ ...product, quantity: 2 }])).status).toBe("paid");
    expect(await shop.listProblems()).toEqual(["mail unsent"]);

    backend.mailer.isFailing = false;
    backend.clock.advanceTime(5 * MINUTE_MS);
    await Promise.all([backend.runPeriodicTasks(), backend.runPeriodicTasks()]);
    expect(shop.listMails()).toEqual(["is confirmed"]);
    const { to, text } = backend.mailer.messages.at(-1);
    expect(to).toBe(ana.email);
    expect(text).toContain("2 × Tempo Tee (M): €50.00\nDelivery: €5.00\nTotal, tax included: €55.00");
    expect(text).toContain("Kiebitzweg 12\n04109 Leipzig\nGermany");
});
