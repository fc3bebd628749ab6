import { DAY_MS, type CartItem } from "@lapwing/core";
import { sendOrderMails } from "@lapwing/server/features/shop/orderMails.service";
import { buyProducts } from "../testShop";
import type { DemoWorld } from "./demoWorld";

/** Gives the demo account a shipped, a refunded and a paid order. */
export async function seedOrders({ backend, demoAthlete }: Omit<DemoWorld, "otherAthletes">): Promise<void> {
    const { database, clock, context } = backend;

    async function findItem(name: string, size = "", quantity = 1): Promise<CartItem> {
        const variant = await database
            .selectFrom("productVariants")
            .innerJoin("products", "products.id", "productId")
            .select("productVariants.id")
            .where("name", "=", name)
            .where("size", "=", size)
            .executeTakeFirstOrThrow();
        return { variantId: variant.id, quantity };
    }

    async function placeOrder(ageDays: number, ...items: CartItem[]): Promise<string> {
        const { id } = await buyProducts(backend, demoAthlete, items);
        const createdAt = new Date(clock.now() - ageDays * DAY_MS);
        await database.updateTable("orders").set({ createdAt, paidAt: createdAt }).where("id", "=", id).execute();
        return id;
    }

    const shippedOrderId = await placeOrder(
        19,
        await findItem("Ridge Trail Shoe", "39"),
        await findItem("Merino Crew Socks", "39–42", 2),
    );
    const trackingNumber = "00340434161094042557";
    await database
        .updateTable("orders")
        .set({
            status: "shipped",
            carrier: "DHL",
            trackingNumber,
            trackingUrl: `https://example.com/track/${trackingNumber}`,
        })
        .where("id", "=", shippedOrderId)
        .execute();
    await sendOrderMails(context, shippedOrderId);

    await demoAthlete.call("cancelOrder", {
        params: { id: await placeOrder(9, await findItem("Col Cycling Jersey", "L")) },
    });
    await placeOrder(1, await findItem("Daybreak Cap"));
}
