import { MAX_LINE_QUANTITY } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCart } from "../../../hooks/shop/useCart";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CartLineCard } from "../components/CartLineCard";
import { CheckoutLayout } from "../components/CheckoutLayout";

export function CartScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const cart = useCart();
    const getMaxQuantity = (variantId: string): number =>
        cart.quote.data?.lines.find((line) => line.variantId === variantId)?.availableQuantity ?? MAX_LINE_QUANTITY;
    return (
        <CheckoutLayout
            currentStep="cart"
            cart={cart}
            action={{ label: t("shop.cart.checkOut"), onPress: () => navigation.navigate("CheckoutAddress") }}
        >
            {cart.lines.map((line) => (
                <CartLineCard key={line.variantId} line={line} maxQuantity={getMaxQuantity(line.variantId)} />
            ))}
        </CheckoutLayout>
    );
}
