import { findCartChanges, getCartItems } from "@lapwing/core";
import { insertProduct, TEST_ADDRESS } from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { test as shopTest } from "@lapwing/dev/test/shopTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, vi } from "vitest";
import { ShopService } from "./shop.service";

async function startApp(phone) {
    const { store, cart, checkout } = new ShopService(phone.base);
    await phone.start();
    const { api } = phone.base;
    const quoteCart = () =>
        api.call("quoteCart", {
            body: { currency: "EUR", items: getCartItems(store.getState().lines), destination: TEST_ADDRESS },
        });
    return {
        phone,
        api,
        cart,
        checkout,
        quoteCart,
        getState: store.getState,
        payCart: async (address = TEST_ADDRESS) => checkout.payQuote(await quoteCart(), address),
        async addToCart({ id }) {
            const product = await api.call("getProduct", { params: { id }, query: { currency: "EUR" } });
            await cart.addProduct(product, product.variants[0]);
        },
    };
}

/** `app` has `product` in its cart, and its card sheet submits an approved card. */
const test = shopTest.extend({
    presentSheet: ({ stripe }, provide) =>
        provide(vi.fn(async ({ clientSecret }) => stripe.account.confirmIntent(clientSecret) && "completed")),
    async app({ backend, product, presentSheet }, provide) {
        const app = await startApp(new TestPhone(backend, { adapters: { cardSheet: { presentSheet } } }));
        await app.phone.signIn();
        await app.addToCart(product);
        await provide(app);
    },
    expectOnePurchase: ({ stripe, shop }, provide) =>
        provide(async () => {
            await stripe.webhooks.waitUntilIdle();
            expect(await shop.runSql("SELECT status FROM orders")).toEqual([{ status: "paid" }]);
            expect(stripe.account.listCharges()).toHaveLength(1);
        }),
    /** Charges the card in a sheet that never closes. */
    interruptPayment: ({ app, stripe, presentSheet }, provide) =>
        provide(
            () =>
                new Promise((reportCharge) => {
                    presentSheet.mockImplementationOnce(
                        ({ clientSecret }) =>
                            new Promise(() => reportCharge(stripe.account.confirmIntent(clientSecret))),
                    );
                    void app.payCart();
                }),
        ),
});

test("a double tap on Pay opens one sheet", async ({ app, presentSheet, expectOnePurchase }) => {
    const quote = await app.quoteCart();
    await Promise.all([1, 2].map(() => app.checkout.payQuote(quote, TEST_ADDRESS)));
    expect(presentSheet).toHaveBeenCalledOnce();
    expect(app.getState().lines).toEqual([]);
    await expectOnePurchase();
});

test("a request whose response was lost is repeated under its id after a restart", async ({
    backend,
    app,
    expectOnePurchase,
}) => {
    const quote = await app.quoteCart();
    backend.context.httpServer.prependListener("request", function dropResponse(request, response) {
        if (request.url !== "/orders") return;
        this.off("request", dropResponse);
        response.end = () => response.destroy();
    });
    await expect(app.checkout.payQuote(quote, TEST_ADDRESS)).rejects.toThrow(
        "routeName=createOrder failed with status=null",
    );
    await (await startApp(app.phone.relaunch())).payCart();
    await expectOnePurchase();
});

test("an app killed mid-payment learns the true status on return", async ({
    app,
    stripe,
    interruptPayment,
    expectOnePurchase,
}) => {
    stripe.webhooks.isHolding = true;
    await interruptPayment();
    const { getState, api } = await startApp(app.phone.relaunch());
    await expect.poll(() => getState().lines, { timeout: 60_000 }).toEqual([]);
    expect((await api.call("getOrder", { params: { id: getState().placedOrderId } })).isConfirming).toBe(true);
    await stripe.webhooks.deliverHeldEvents();
    await expectOnePurchase();
});

test("Pay tapped while an interrupted payment is being checked charges nothing more", async ({
    app,
    interruptPayment,
    expectOnePurchase,
}) => {
    const quote = await app.quoteCart();
    await interruptPayment();
    const { checkout } = await startApp(app.phone.relaunch());
    await checkout.payQuote(quote, TEST_ADDRESS);
    await expectOnePurchase();
});

test("a cart changed after an unnoticed charge keeps only what was not bought", async ({
    app,
    product,
    interruptPayment,
    expectOnePurchase,
}) => {
    await interruptPayment();
    const relaunchedApp = await startApp(app.phone.relaunch({ isOnline: false }));
    await relaunchedApp.cart.addUnits(product.variantId, 2);
    await relaunchedApp.payCart();
    expect(relaunchedApp.getState().lines).toMatchObject([{ quantity: 2 }]);
    await expectOnePurchase();
});

test("a sheet that reports Canceled after a success still completes the purchase", async ({
    app,
    stripe,
    presentSheet,
    expectOnePurchase,
}) => {
    presentSheet.mockImplementationOnce(
        async ({ clientSecret }) => stripe.account.confirmIntent(clientSecret) && "canceled",
    );
    const order = await app.payCart();
    expect(app.getState()).toMatchObject({ lines: [], placedOrderId: order.id });
    await expectOnePurchase();
});

test("a decline keeps the cart, and another card pays the same order", async ({
    app,
    stripe,
    presentSheet,
    expectOnePurchase,
}) => {
    presentSheet.mockImplementationOnce(
        async ({ clientSecret }) => stripe.account.confirmIntent(clientSecret, TEST_CARDS.expired.number) && "canceled",
    );
    expect(await app.payCart()).toMatchObject({ status: "failed", failureReason: "expiredCard" });
    expect(app.getState().lines).toHaveLength(1);
    await app.payCart();
    await expectOnePurchase();
});

test("an expired order or a changed address starts a new order", async ({ app, shop, presentSheet }) => {
    presentSheet.mockResolvedValue("canceled");
    await app.payCart();
    await shop.expireReservations();
    await app.payCart();
    await app.payCart({ ...TEST_ADDRESS, line2: "Flat 2" });
    const orders = await shop.runSql("SELECT failure_reason FROM orders ORDER BY number");
    expect(orders.map((order) => order.failureReason)).toEqual(["expired", "abandoned", null]);
});

test("no order is sent when its id cannot be stored", async ({ app, shop }) => {
    app.phone.device.store.setState({ isStorageFull: true });
    await expect(app.payCart()).rejects.toThrow("storage is full");
    expect(await shop.runSql("SELECT FROM orders")).toEqual([]);
});

test("a cart survives a restart, and takes a new price or stock only once accepted", async ({
    backend,
    app,
    product,
    shop,
}) => {
    await app.addToCart(product);
    await app.addToCart(await insertProduct(backend, { name: "Cap" }));
    await shop.runSql(`UPDATE product_prices SET price_minor = 2700; UPDATE product_variants SET stock = 1;
        DELETE FROM products WHERE name = 'Cap'`);

    const { getState, quoteCart, cart } = await startApp(app.phone.relaunch());
    const changes = findCartChanges(getState().lines, await quoteCart());
    expect(changes).toMatchObject([
        { previous: { unitPriceMinor: 2500, quantity: 2 }, hasNewPrice: true },
        { previous: { name: "Cap" }, current: null },
    ]);
    await cart.acceptChanges(changes);
    expect(getState().lines).toMatchObject([{ unitPriceMinor: 2700, quantity: 1 }]);
    expect(findCartChanges(getState().lines, await quoteCart())).toEqual([]);
});
