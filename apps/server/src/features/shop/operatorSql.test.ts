import { getCurrencyExponent } from "@lapwing/core";
import { buyProducts, openShop, startOrder } from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { readDocumentSql } from "@lapwing/dev/test/readDocumentSql";
import { test as shopTest } from "@lapwing/dev/test/shopTest";
import { expect } from "vitest";

const test = shopTest.extend({
    runSection: ({ shop }, provide) => provide((heading) => shop.runSql(readDocumentSql("shop.md", heading))),
});

test("an operator opens the shop, lists a product, restocks it and ships an order", async ({
    backend,
    ana,
    shop,
    runSection,
}) => {
    await backend.context.mediaDirectory.writeFile("products/wind-vest-1.jpg", Buffer.from("picture"));
    for (const heading of ["Open the shop", "Set a shipping rate", "Add a product", "Restock"])
        await runSection(heading);
    expect(await runSection("Find missing prices")).toEqual([]);

    const query = { currency: "JPY" };
    const [summary] = (await ana.call("listProducts", { query })).items;
    expect(summary).toMatchObject({ name: "Wind Vest", priceMinor: 9800 });
    expect(await (await fetch(`${backend.apiUrl}/media/${summary.imageKey}`)).text()).toBe("picture");
    const { variants } = await ana.call("getProduct", { query, params: summary });
    expect(variants.map((variant) => `${variant.size}=${variant.availableQuantity}`)).toEqual(["S=5", "M=10", "L=8"]);

    const order = await buyProducts(backend, ana, [{ variantId: variants[1].id, quantity: 2 }]);
    expect(order.totalMinor).toBe(2 * 5990 + 490);
    expect(await runSection("List the orders to ship")).toMatchObject([
        { number: 1001, items: "2 x Wind Vest M", recipient: "Ana Ribeiro", postalCode: "04109" },
    ]);

    await runSection("Mark an order shipped");
    await runSection("Mark an order shipped");
    await backend.runPeriodicTasks();
    expect(await ana.call("getOrder", { params: order })).toMatchObject({ status: "shipped", carrier: "DHL" });
    expect(shop.listMails()).toEqual(["is confirmed", "is on its way"]);
    expect(backend.mailer.messages.at(-1).text).toContain("https://example.com/track/0034043416");
    expect(await runSection("List the orders to ship")).toEqual([]);
    expect(await runSection("List the orders that need attention")).toEqual([]);
});

test("a new currency lists the prices that it lacks", async ({ product: _product, shop, runSection }) => {
    await shop.runSql("INSERT INTO shop_currencies VALUES ('GBP')");
    expect(await runSection("Find missing prices")).toEqual([
        { kind: "product", name: "Tempo Tee", currency: "GBP" },
        { kind: "shipping", name: "DE", currency: "GBP" },
    ]);
});

test("an operator closes a payment mismatch", async ({ ana, product, shop, runSection }) => {
    await startOrder(ana, [product]);
    await shop.runSql("UPDATE orders SET has_payment_mismatch = true, is_confirming = true");
    await runSection("Close a payment mismatch");
    expect(await shop.listProblems()).toEqual([]);
    expect(await shop.getStock()).toEqual({ stock: 5, reserved: 0 });
});

test("a manual refund stays recorded when the failure is delivered again", async ({
    backend,
    ana,
    product,
    stripe,
    shop,
    runSection,
}) => {
    await ana.call("cancelOrder", {
        params: await buyProducts(backend, ana, [product], TEST_CARDS.refundFails.number),
    });
    await stripe.webhooks.waitUntilIdle();
    expect(await runSection("List the orders that need attention")).toMatchObject([
        { problem: "refund failed", email: ana.email, total: "30.00", currency: "EUR" },
    ]);
    await runSection("Record a manual refund");
    await stripe.webhooks.deliverEvent({ type: "refund.failed", object: stripe.account.refunds[0] });
    expect(await shop.listProblems()).toEqual([]);
});

test("the database refuses illegal changes to an order", async ({ ana, product, stripe, shop, runSection }) => {
    const expectRefusal = (change, message) =>
        expect(shop.runSql(`UPDATE orders SET ${change}`)).rejects.toThrow(message);
    const { id, clientSecret } = await startOrder(ana, [product]);
    await expectRefusal("status = 'shipped'", "from status=created to status=shipped");
    await expectRefusal("status = 'paid', reserved_until = NULL", "paid_order_has_payment");

    stripe.account.confirmIntent(clientSecret);
    await stripe.webhooks.waitUntilIdle();
    await expectRefusal("status = 'failed', failure_reason = 'expired'", "from status=paid to status=failed");
    await expectRefusal("status = 'refunded'", "refunded_order_has_refund");
    await expectRefusal("total_minor = 1", "immutable");

    await ana.call("cancelOrder", { params: { id } });
    await expect(runSection("Mark an order shipped")).rejects.toThrow("from status=refunded to status=shipped");
});

test("the database refuses negative stock and prices that cannot be charged", async ({ backend, product, shop }) => {
    await expect(shop.runSql("UPDATE product_variants SET stock = stock - 6")).rejects.toThrow("stock_is_not_negative");
    await expect(shop.runSql("UPDATE products SET image_keys = '{}'")).rejects.toThrow("image_keys");
    await openShop(backend, { ISK: 0, UGX: 0, KWD: 0, JPY: 0, USD: 0 });
    for (const [currency, price] of Object.entries({ ISK: 10.5, UGX: 10.5, KWD: 1.255, JPY: 10.5, USD: 0 })) {
        const values = `'${product.id}', '${currency}', to_minor_units(${price}, '${currency}')`;
        await expect(shop.runSql(`INSERT INTO product_prices VALUES (${values})`)).rejects.toThrow(
            /price_is_chargeable|not-null/,
        );
    }
});

test("the database and the app agree on every currency's exponent", async ({ shop }) => {
    const currencies = Intl.supportedValuesOf("currency");
    const rows = await shop.runSql(`SELECT get_currency_exponent(unnest('{${currencies}}'::text[])) AS exponent`);
    expect(rows.map(({ exponent }) => exponent)).toEqual(currencies.map(getCurrencyExponent));
});
