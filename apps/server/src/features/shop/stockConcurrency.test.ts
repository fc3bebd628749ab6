import { signInAthlete } from "@lapwing/dev/server/testClient";
import { buildOrderRequest, buyProducts, insertProduct, startOrder } from "@lapwing/dev/server/testShop";
import { test } from "@lapwing/dev/test/shopTest";
import { expect } from "vitest";

const signInBuyers = (backend, buyerCount) =>
    Promise.all(Array.from({ length: buyerCount }, (_, index) => signInAthlete(backend, `Buyer ${index}`)));

test("of 50 concurrent buyers of 5 units, exactly 5 are charged", async ({ backend, product, stripe, shop }) => {
    const buyers = await signInBuyers(backend, 50);
    const outcomes = await Promise.all(
        buyers.map((buyer) => buyProducts(backend, buyer, [product]).then((order) => order.status, String)),
    );
    expect(stripe.account.listCharges()).toHaveLength(5);
    expect(stripe.account.intents.size).toBe(5);
    expect(outcomes.filter((outcome) => outcome === "paid")).toHaveLength(5);
    expect(outcomes.filter((outcome) => outcome.includes("out_of_stock"))).toHaveLength(45);
    expect(await shop.getStock()).toEqual({ stock: 0, reserved: 0 });
});

test("two lines of one size count together", async ({ ana, product, stripe }) => {
    const splitItems = (...quantities) => quantities.map((quantity) => ({ ...product, quantity }));
    await expect(startOrder(ana, splitItems(3, 3))).rejects.toThrow("Tempo Tee is down to 5 in stock");
    const upperCaseItem = { variantId: product.variantId.toUpperCase(), quantity: 5 };
    await expect(startOrder(ana, [product, upperCaseItem])).rejects.toThrow("out_of_stock");
    await expect(startOrder(ana, splitItems(6, 6))).rejects.toThrow("invalid_input");
    expect(stripe.account.intents.size).toBe(0);

    const { id } = await startOrder(ana, splitItems(2, 3));
    expect(await ana.call("getOrder", { params: { id } })).toMatchObject({
        lines: [{ quantity: 5 }],
        totalMinor: 13_000,
    });
});

test("carts [A, B] and [B, A] are bought and canceled concurrently without a deadlock", async ({ backend, shop }) => {
    const products = [
        await insertProduct(backend, { stockBySize: { M: 20 } }),
        await insertProduct(backend, { stockBySize: { M: 20 } }),
    ];
    const buyers = await signInBuyers(backend, 20);
    await Promise.all(
        buyers.map(async (buyer, index) => {
            const { id, status } = await buyProducts(backend, buyer, index % 2 ? products : products.toReversed());
            expect(status).toBe("paid");
            if (index < 10) await buyer.call("cancelOrder", { params: { id } });
        }),
    );
    expect(await shop.getStock()).toEqual({ stock: 20, reserved: 0 });
});

test("a stalled processor call holds no lock and blocks no other buyer", async ({
    backend,
    ana,
    ben,
    product,
    stripe,
    shop,
}) => {
    const body = await buildOrderRequest(ana, [product]);
    const stall = new Promise<() => void>((reportStall) => {
        let resume;
        const resumed = new Promise((resolve) => (resume = resolve));
        stripe.faults.beforeResponse = (request) => {
            if (request.body?.metadata?.order_id !== body.id) return;
            reportStall(resume);
            return resumed;
        };
    });
    const stalledCall = ana.call("createOrder", { body });
    const resumeCall = await stall;

    expect(
        await shop.runSql(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND state ~ 'in transaction'",
        ),
    ).toEqual([]);
    expect((await buyProducts(backend, ben, [product])).status).toBe("paid");
    expect(await shop.getStock()).toEqual({ stock: 4, reserved: 1 });
    resumeCall();
    expect((await stalledCall).paymentSession).not.toBeNull();
});

test("concurrent orders of one buyer leave one open order and one payable session", async ({
    ana,
    product,
    stripe,
    shop,
}) => {
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => startOrder(ana, [product])));
    const payableOrders = results.filter(
        (result) =>
            result.status === "fulfilled" && stripe.account.getIntent(result.value.clientSecret).status !== "canceled",
    );
    expect(payableOrders).toHaveLength(1);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 1 });
});

test("a reservation hides stock from others but not from its buyer", async ({ ana, ben, product, shop }) => {
    await startOrder(ana, [{ ...product, quantity: 5 }]);
    const input = { params: { id: product.id }, query: { currency: "EUR" } };
    expect(await ana.call("getProduct", input)).toMatchObject({
        isInStock: true,
        variants: [{ availableQuantity: 5 }],
    });
    expect(await ben.call("getProduct", input)).toMatchObject({
        isInStock: false,
        variants: [{ availableQuantity: 0 }],
    });
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 5 });
});
