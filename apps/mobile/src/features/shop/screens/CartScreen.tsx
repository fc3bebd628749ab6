import { computeSubtotalMinor, MAX_LINE_QUANTITY } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCart } from "../../../hooks/shop/useCart";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CartLineCard } from "../components/CartLineCard";
import { CheckoutScreen } from "../components/CheckoutScreen";

export function CartScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const cart = useCart();
    const getMaxQuantity = (variantId: string): number =>
        cart.quote.data?.lines.find((line) => line.variantId === variantId)?.availableQuantity ?? MAX_LINE_QUANTITY;
    return (
        <CheckoutScreen
            currentStep="cart"
            cart={cart}
            subtotalMinor={computeSubtotalMinor(cart.lines)}
            action={{ label: t("shop.cart.checkOut"), onPress: () => navigation.navigate("CheckoutAddress") }}
        >
            {cart.lines.map((line) => (
                <CartLineCard key={line.variantId} line={line} maxQuantity={getMaxQuantity(line.variantId)} />
            ))}
        </CheckoutScreen>
    );
}
