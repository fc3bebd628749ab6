import { ShopHeaderActions } from "../../features/shop/components/ShopHeaderActions";
import { AddressScreen } from "../../features/shop/screens/AddressScreen";
import { CartScreen } from "../../features/shop/screens/CartScreen";
import { OrderScreen } from "../../features/shop/screens/OrderScreen";
import { OrdersScreen } from "../../features/shop/screens/OrdersScreen";
import { PaymentScreen } from "../../features/shop/screens/PaymentScreen";
import { ProductScreen } from "../../features/shop/screens/ProductScreen";
import { ShopScreen } from "../../features/shop/screens/ShopScreen";
import { defineScreen } from "../defineScreen";

export const shopScreens = {
    Shop: defineScreen(ShopScreen, "shop.title", { headerRight: () => <ShopHeaderActions /> }),
    Product: defineScreen(ProductScreen, "shop.title", { headerRight: () => <ShopHeaderActions /> }),
    Cart: defineScreen(CartScreen, "shop.cart.title"),
    CheckoutAddress: defineScreen(AddressScreen, "checkout.title"),
    CheckoutPayment: defineScreen(PaymentScreen, "checkout.title"),
    Orders: defineScreen(OrdersScreen, "orders.title"),
    Order: defineScreen(OrderScreen, "orders.detailTitle"),
};
