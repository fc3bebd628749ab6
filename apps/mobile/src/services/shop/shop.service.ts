import type { BaseServices } from "../createBaseServices";
import { Cart } from "./Cart";
import { Checkout } from "./Checkout";
import { createShopStore, type ShopStore } from "./shopStore";

/** Offline behaviour: the cart and the address stay on the phone. Everything else needs the server and shows Retry. */
export class ShopService {
    readonly store: ShopStore;
    readonly cart: Cart;
    readonly checkout: Checkout;

    constructor(base: BaseServices) {
        this.store = createShopStore(base.stores);
        this.cart = new Cart(this.store);
        this.checkout = new Checkout(base, this.store);
        base.connection.addSyncTask("syncPendingOrder", () => this.checkout.syncPendingOrder());
    }
}
