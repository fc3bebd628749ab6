import { formatMoney, MINUTE_MS } from "@lapwing/core";
import {
    buildOrderRequest,
    buyProducts,
    insertProduct,
    openShop,
    startOrder,
    TEST_ADDRESS,
} from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { test } from "@lapwing/dev/test/shopTest";
import { expect } from "vitest";

test("concurrent and repeated requests with one id make one order and one intent", async ({
    ana,
    product,
    stripe,
    shop,
}) => {
    const body = await buildOrderRequest(ana, [product]);
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => ana.call("createOrder", { body })));
    expect(others).toEqual([first, first]);
    await shop.runSql("UPDATE product_prices SET price_minor = 9900");
    expect(await ana.call("createOrder", { body })).toEqual(first);
    expect(stripe.account.intents.size).toBe(1);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });
});

test("a lost response from the processor makes no second intent", async ({ backend, ana, product, stripe }) => {
    stripe.faults.beforeResponse = () => {
        stripe.faults.beforeResponse = undefined;
        return Promise.reject(new Error("connection reset"));
    };
    expect((await buyProducts(backend, ana, [product])).status).toBe("paid");
    expect(stripe.account.intents.size).toBe(1);
});

test("another card reuses the intent and the reservation", async ({ ana, product, stripe, shop }) => {
    const { id, request, clientSecret } = await startOrder(ana, [product]);
    stripe.account.confirmIntent(clientSecret, TEST_CARDS.declined.number);
    expect(await ana.call("createOrder", { body: request })).toMatchObject({
        order: { status: "failed", isOpen: true },
        paymentSession: { clientSecret },
    });
    stripe.account.confirmIntent(clientSecret);
    await stripe.webhooks.waitUntilIdle();
    expect(await ana.call("createOrder", { body: request })).toMatchObject({
        order: { id, status: "paid" },
        paymentSession: null,
    });
    expect(await shop.getStock()).toEqual({ stock: 4, reserved: 0 });
});

test("a changed cart cancels the open order first", async ({ ana, product, stripe, shop }) => {
    const first = await startOrder(ana, [{ ...product, quantity: 5 }]);
    await startOrder(ana, [{ ...product, quantity: 4 }]);
    expect(stripe.account.getIntent(first.clientSecret).status).toBe("canceled");
    expect(await shop.getOrder(first.id)).toMatchObject({ status: "failed", failureReason: "replaced" });
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 4 });
});

test("abandonment releases an unpaid order and leaves a paid one", async ({ backend, ana, product, stripe, shop }) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    expect(await ana.call("abandonOrder", { params: { id } })).toMatchObject({
        status: "failed",
        failureReason: "abandoned",
    });
    expect(stripe.account.getIntent(clientSecret).status).toBe("canceled");
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });

    const paidOrder = await buyProducts(backend, ana, [product]);
    expect((await ana.call("abandonOrder", { params: paidOrder })).status).toBe("paid");
});

test("expiry releases stock only after the processor has canceled the intent", async ({
    backend,
    ana,
    product,
    stripe,
    shop,
}) => {
    const { id, clientSecret } = await startOrder(ana, [product]);
    backend.clock.advanceTime(10 * MINUTE_MS);
    await backend.runPeriodicTasks();
    stripe.faults.isFailing = true;
    await shop.expireReservations();
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });

    stripe.faults.isFailing = false;
    await backend.runPeriodicTasks();
    expect(stripe.account.getIntent(clientSecret).status).toBe("canceled");
    expect(await shop.getOrder(id)).toMatchObject({ status: "failed", failureReason: "expired" });
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });
});

test("an order whose intent the processor does not know can be replaced", async ({ backend, ana, product, stripe }) => {
    await startOrder(ana, [product]);
    stripe.account.intents.clear();
    expect((await buyProducts(backend, ana, [product])).status).toBe("paid");
});

test("a total below the processor's minimum is refused and reserves nothing", async ({ ana, product, shop }) => {
    await shop.runSql("UPDATE product_prices SET price_minor = 10; UPDATE shipping_rates SET price_minor = 0");
    await expect(startOrder(ana, [product])).rejects.toThrow("amount_out_of_range");
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });
});

test("a tampered or outdated total, currency or quantity is refused", async ({ ana, product, stripe, shop }) => {
    const request = await buildOrderRequest(ana, [product]);
    const getErrorCode = async (changes) =>
        (await ana.send("createOrder", { body: { ...request, ...changes } })).body.error?.code;
    expect(await getErrorCode({ totalMinor: 501, items: [{ ...product, unitPriceMinor: 1 }] })).toBe("total_changed");
    expect(await getErrorCode({ currency: "HUF" })).toBe("total_changed");
    expect(await getErrorCode({ items: [{ ...product, quantity: 2 }] })).toBe("total_changed");
    for (const quantity of [0, -1, 0.5, 11, "1"]) {
        expect(await getErrorCode({ items: [{ ...product, quantity }] })).toBe("invalid_input");
    }
    await shop.runSql("UPDATE product_prices SET price_minor = 2400");
    expect(await getErrorCode({})).toBe("total_changed");
    expect(stripe.account.intents.size).toBe(0);

    expect(await getErrorCode({ totalMinor: 2900 })).toBeUndefined();
    expect(await getErrorCode({ totalMinor: 2900, items: [{ ...product, quantity: 2 }] })).toBe("order_id_reused");
});

test("another athlete cannot read, replay, check or cancel an order", async ({ ana, ben, product, shop }) => {
    const { id, request } = await startOrder(ana, [product]);
    for (const routeName of ["getOrder", "checkOrderPayment", "abandonOrder", "cancelOrder"] as const) {
        expect((await ben.send(routeName, { params: { id } })).status).toBe(404);
    }
    expect((await ben.send("createOrder", { body: request })).status).toBe(404);
    expect((await ben.call("listOrders", { query: {} })).items).toEqual([]);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });
});

test("a destination that is not served is refused before payment", async ({ backend, ana, product, stripe }) => {
    await openShop(backend, { EUR: 500 }, ["CU", "UA"]);
    await openShop(backend, { JPY: 900 }, ["JP"]);
    const quoteDestination = (countryCode, postalCode = "") =>
        ana.call("quoteCart", {
            body: { currency: "EUR", items: [product], destination: { countryCode, postalCode } },
        });
    await expect(quoteDestination("BR")).rejects.toThrow("we don't deliver to Brazil");
    await expect(quoteDestination("JP")).rejects.toThrow("Change your currency to JPY");
    await expect(quoteDestination("CU")).rejects.toThrow("destination_unserved");
    await expect(quoteDestination("UA", "95000")).rejects.toThrow("destination_unserved");
    expect((await quoteDestination("UA", "01001")).totalMinor).toBe(3000);

    const address = { ...TEST_ADDRESS, countryCode: "UA", postalCode: " 9 5000" };
    const body = { ...(await buildOrderRequest(ana, [product])), address };
    await expect(ana.call("createOrder", { body })).rejects.toThrow("destination_unserved");
    expect(stripe.account.intents.size).toBe(0);
});

test("without a processor the shop can be browsed but takes no order", async ({ backend, ana, product }) => {
    const body = await buildOrderRequest(ana, [product]);
    backend.context.paymentProcessor = null;
    expect((await ana.call("listProducts", { query: { currency: "EUR" } })).items).toHaveLength(1);
    await expect(buildOrderRequest(ana, [product])).rejects.toThrow("shop_closed");
    await expect(ana.call("createOrder", { body })).rejects.toThrow("shop_closed");
});

test("the operator's price is the displayed and the charged amount in every currency", async ({
    backend,
    ana,
    stripe,
    shop,
}) => {
    for (const [currency, price, displayedText, chargedAmount] of [
        ["USD", "49.99", "$49.99", 4999],
        ["JPY", "7400", "¥7,400", 7400],
        ["KWD", "15.25", "KWD 15.250", 15_250],
        ["ISK", "6990", "ISK 6,990", 699_000],
        ["UGX", "185000", "UGX 185,000", 18_500_000],
        ["HUF", "17990.50", "HUF 17,990.50", 1_799_050],
        ["IDR", "799000.25", "IDR 799,000.25", 79_900_025],
        ["MGA", "225000", "MGA 225,000", 225_000],
    ] as const) {
        const [{ priceMinor }] = await shop.runSql(`SELECT to_minor_units(${price}, '${currency}') AS price_minor`);
        await openShop(backend, { [currency]: 0 });
        const product = await insertProduct(backend, { prices: { [currency]: priceMinor } });
        const order = await buyProducts(backend, { ...ana, currency }, [product]);
        expect(order.status).toBe("paid");
        expect(formatMoney(order.totalMinor, order.currency, "en-US").replace(/\s/, " ")).toBe(displayedText);
        expect(stripe.account.listCharges().at(-1)).toMatchObject({
            amount: chargedAmount,
            currency: currency.toLowerCase(),
        });
    }
});
