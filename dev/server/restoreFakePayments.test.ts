import { expect } from "vitest";
import { test } from "../test/shopTest";
import { restoreFakePayments } from "./restoreFakePayments";
import { buyProducts } from "./testShop";

test("an order paid in an earlier run can be refunded", async ({ backend, ana, product, stripe }) => {
    const { id } = await buyProducts(backend, ana, [product]);
    stripe.account.intents.clear();
    await restoreFakePayments(backend);
    expect((await ana.call("cancelOrder", { params: { id } })).refundStatus).toBe("succeeded");
});
