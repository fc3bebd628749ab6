import { ShopScreen } from "../../features/shop/screens/ShopScreen";
import { defineScreen } from "../defineScreen";

export const shopScreens = {
    Shop: defineScreen(ShopScreen, "shop.title"),
};
