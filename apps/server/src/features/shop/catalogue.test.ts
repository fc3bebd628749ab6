import { buyProducts, insertProduct, openShop } from "@lapwing/dev/server/testShop";
import { test } from "@lapwing/dev/test/shopTest";
import { expect } from "vitest";

const query = { currency: "EUR" };

test("a shop that is not set up is empty", async ({ ana }) => {
    expect(await ana.call("getStorefront", { query })).toEqual({ categories: [], advertisedProduct: null });
    expect(await ana.call("listProducts", { query })).toEqual({ items: [], nextCursor: null });
});

test("prices are local where the shop sells in that currency, and in the base currency elsewhere", async ({
    backend,
    ana,
}) => {
    await openShop(backend, { EUR: 500, JPY: 900 });
    await insertProduct(backend, { prices: { EUR: 2500, JPY: 3900 } });
    const getFirstProduct = async (currency) => (await ana.call("listProducts", { query: { currency } })).items[0];
    expect(await getFirstProduct("JPY")).toMatchObject({ currency: "JPY", priceMinor: 3900 });
    expect(await getFirstProduct("BRL")).toMatchObject({ currency: "EUR", priceMinor: 2500 });
});

test("search ignores case, accents, width and word order, and treats wildcards as text", async ({ backend, ana }) => {
    await insertProduct(backend, { name: "Vélo Jersey", category: "Cycling", description: "100% recycled" });
    await insertProduct(backend, { name: "Headlamp ヘッドランプ", category: "Lights" });
    const findNames = async (filter) =>
        (await ana.call("listProducts", { query: { ...query, ...filter } })).items.map(({ name }) => name);
    for (const search of ["  JERSEY  velo ", "ｖéｌｏ", "cycling", "%"]) {
        expect(await findNames({ search })).toEqual(["Vélo Jersey"]);
    }
    for (const filter of [{ search: "lamp" }, { search: "ランプ" }, { category: "Lights" }]) {
        expect(await findNames(filter)).toEqual(["Headlamp ヘッドランプ"]);
    }
    for (const search of ["_", "\\", "' OR ''='"]) expect(await findNames({ search })).toEqual([]);
});

test("products and orders are paged without a gap or a repeat", async ({ backend, ana, shop }) => {
    for (let index = 0; index < 21; index++) await buyProducts(backend, ana, [await insertProduct(backend)]);
    await shop.runSql("UPDATE products SET position = 1");
    for (const routeName of ["listProducts", "listOrders"] as const) {
        const first = await ana.call(routeName, { query });
        const second = await ana.call(routeName, { query: { ...query, cursor: first.nextCursor } });
        expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 1, null]);
        expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(21);
    }
});

test("the advertised product is in stock, and an unlisted one is gone everywhere", async ({
    backend,
    ana,
    product,
    shop,
}) => {
    const lamp = await insertProduct(backend, { name: "Lamp", category: "Lights" });
    await insertProduct(backend, { name: "Sold out", stockBySize: { M: 0 } });
    await shop.runSql("UPDATE products SET is_advertised = name <> 'Tempo Tee', position = -position");
    expect(await ana.call("getStorefront", { query })).toMatchObject({
        categories: ["Clothing", "Lights"],
        advertisedProduct: { id: lamp.id },
    });

    await shop.runSql("UPDATE products SET is_listed = false WHERE name = 'Lamp'");
    expect(await ana.call("getStorefront", { query })).toMatchObject({
        categories: ["Clothing"],
        advertisedProduct: { id: product.id },
    });
    expect((await ana.send("getProduct", { query, params: lamp })).status).toBe(404);
    await expect(buyProducts(backend, ana, [lamp])).rejects.toThrow("out_of_stock");
});
