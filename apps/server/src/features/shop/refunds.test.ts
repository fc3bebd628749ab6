import { buyProducts, startOrder } from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { test } from "@lapwing/dev/test/shopTest";
import { expect } from "vitest";
import { settleOrdersForDeletion } from "./orderSettlement.service";

test("concurrent cancellations refund and restore stock once", async ({ backend, ana, product, stripe, shop }) => {
    const { id } = await buyProducts(backend, ana, [{ ...product, quantity: 2 }]);
    await Promise.all([1, 2, 3].map(() => ana.call("cancelOrder", { params: { id } })));
    await stripe.webhooks.deliverEvent({ type: "payment_intent.succeeded", object: stripe.account.listCharges()[0] });
    await stripe.webhooks.waitUntilIdle();

    expect(await shop.getOrder(id)).toMatchObject({ status: "refunded", refundStatus: "succeeded" });
    expect(stripe.account.refunds).toMatchObject([{ amount: 5500 }]);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });
    expect(shop.listMails()).toEqual(["is confirmed", "has been refunded"]);
});

test("a shipped order cannot be canceled", async ({ backend, ana, product, stripe, shop }) => {
    const { id } = await buyProducts(backend, ana, [product]);
    await shop.runSql("UPDATE orders SET status = 'shipped'");
    await expect(ana.call("cancelOrder", { params: { id } })).rejects.toThrow("already_shipped");
    expect(stripe.account.refunds).toEqual([]);
});

test("a refund that the processor could not take is retried", async ({ backend, ana, product, stripe, shop }) => {
    const { id } = await buyProducts(backend, ana, [product]);
    stripe.faults.isFailing = true;
    expect(await ana.call("cancelOrder", { params: { id } })).toMatchObject({
        status: "refunded",
        refundStatus: "due",
    });
    expect(await shop.listProblems()).toEqual(["refund due"]);

    stripe.faults.isFailing = false;
    await backend.runPeriodicTasks();
    expect((await shop.getOrder(id)).refundStatus).toBe("succeeded");
    expect(stripe.account.refunds).toHaveLength(1);
});

test("a refund that fails later stays failed, and the buyer and the operator are told", async ({
    backend,
    ana,
    product,
    stripe,
    shop,
}) => {
    const { id } = await buyProducts(backend, ana, [product], TEST_CARDS.refundFails.number);
    stripe.webhooks.isHolding = true;
    expect((await ana.call("cancelOrder", { params: { id } })).refundStatus).toBe("succeeded");
    const [created, failed] = stripe.webhooks.heldEvents;
    for (const event of [failed, created, failed]) await stripe.webhooks.deliverEvent(event);

    expect((await shop.getOrder(id)).refundStatus).toBe("failed");
    expect(await shop.listProblems()).toEqual(["refund failed"]);
    expect(shop.listMails()).toEqual(["is confirmed", "has been refunded", "could not be refunded to your card"]);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(false);
});

test("refunds from the processor's dashboard end an order once they cover its total", async ({
    backend,
    ana,
    product,
    stripe,
    shop,
}) => {
    const { id } = await buyProducts(backend, ana, [product]);
    for (const [amount, status, stock] of [
        [500, "paid", 4],
        [2500, "refunded", 5],
    ] as const) {
        stripe.account.createRefund(stripe.account.listCharges()[0].id, amount);
        await stripe.webhooks.waitUntilIdle();
        expect((await shop.getOrder(id)).status).toBe(status);
        expect(await shop.getStock()).toEqual({ stock, reserved: 0 });
    }
});

test("settlement for deletion closes the open order and refunds the unshipped one", async ({
    backend,
    ana,
    ben,
    product,
    stripe,
    shop,
}) => {
    await buyProducts(backend, ana, [product]);
    await shop.runSql("UPDATE orders SET status = 'shipped'");
    await buyProducts(backend, ben, [product]);
    await buyProducts(backend, ana, [product]);
    await startOrder(ana, [product]);

    stripe.faults.isFailing = true;
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(false);
    stripe.faults.isFailing = false;
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(true);
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(true);

    const orders = await shop.runSql("SELECT status FROM orders ORDER BY number");
    expect(orders.map(({ status }) => status)).toEqual(["shipped", "paid", "refunded", "failed"]);
    expect(stripe.account.refunds).toHaveLength(1);
    expect(await shop.getStock()).toEqual({ stock: 3, reserved: 0 });
});

test("settlement for deletion waits for a payment's webhook, then refunds it", async ({
    backend,
    ana,
    product,
    stripe,
}) => {
    stripe.webhooks.isHolding = true;
    await buyProducts(backend, ana, [product]);
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(false);
    await stripe.webhooks.deliverHeldEvents();
    expect(await settleOrdersForDeletion(backend.context, ana.id)).toBe(true);
    expect(stripe.account.refunds).toHaveLength(1);
});
