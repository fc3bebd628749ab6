import { addressDraftSchema, cartLineSchema, idSchema, orderRequestSchema } from "@lapwing/core";
import { z } from "zod";
import type { PersistedStore, StoreRegistry } from "../storage/StoreRegistry";

/** One stored value, so that a purchase empties the cart and ends its request in one write. */
const shopStateSchema = z.object({
    lines: z.array(cartLineSchema),
    /** The address last typed, complete or not. */
    address: addressDraftSchema.nullable(),
    /** Stored before it is sent, and kept until its order is paid or closed. */
    pendingRequest: orderRequestSchema.nullable(),
    /** A charged order that the athlete has not looked at yet. */
    placedOrderId: idSchema.nullable(),
});

export type ShopStore = PersistedStore<z.infer<typeof shopStateSchema>>;

export function createShopStore(stores: StoreRegistry): ShopStore {
    return stores.createUserStore({
        name: "shop",
        schema: shopStateSchema,
        initialState: { lines: [], address: null, pendingRequest: null, placedOrderId: null },
    });
}
