import { MAX_CART_LINE_COUNT, type Product, type ProductVariant } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ChipGroup } from "../../../components/ChipGroup";
import { Row } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useCartLines } from "../../../store/shop.store";

const LOW_STOCK_QUANTITY = 5;

type Props = { product: Product };
type SelectionProps = Props & { variant: ProductVariant | undefined };

export function AddToCartSection({ product }: Props): ReactNode {
    const { t } = useTranslation();
    const formatMoney = useMoneyFormatter();
    const { variants } = product;
    const [variantId, setVariantId] = useState<string>();
    const variant = variants.length === 1 ? variants[0] : variants.find(({ id }) => id === variantId);
    const sizeOptions = variants.map(({ id, size, availableQuantity }) => ({
        value: id,
        label: size,
        isDisabled: availableQuantity === 0,
        accessibilityLabel: availableQuantity === 0 ? t("shop.soldOutSize", { size }) : size,
    }));
    return (
        <>
            <Row isWrapping gap="tiny" style={styles.price}>
                <AppText variant="title">
                    {formatMoney(product.priceMinor, product.currency)}
                    <AppText
                        variant="caption"
                        color="secondaryText"
                        style={styles.taxNote}
                    >{`  ${t("shop.taxIncluded")}`}</AppText>
                </AppText>
                <StockChip product={product} variant={variant} />
            </Row>
            {variants.some(({ size }) => size !== "") && (
                <ChipGroup
                    label={t("shop.size")}
                    layout="scroll"
                    options={sizeOptions}
                    value={variant?.id}
                    onChange={setVariantId}
                />
            )}
            <CartButtons product={product} variant={variant} />
        </>
    );
}

function StockChip({ product, variant }: SelectionProps): ReactNode {
    const { t } = useTranslation();
    const quantity = variant?.availableQuantity ?? (product.isInStock ? Infinity : 0);
    if (quantity === 0) return null;
    return quantity > LOW_STOCK_QUANTITY ? (
        <StatusChip label={t("shop.inStock")} tone="primary" />
    ) : (
        <StatusChip label={t("shop.lowStock", { quantity })} tone="live" />
    );
}

function CartButtons({ product, variant }: SelectionProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { shop } = useServices();
    const lines = useCartLines();
    const { mutate: addToCart } = useAction(async () => variant && shop.cart.addProduct(product, variant));
    const line = lines.find(({ variantId }) => variantId === variant?.id);
    if (line && variant) {
        return (
            <Row gap="small">
                <AppButton
                    label={t("shop.addAnother")}
                    variant="outlined"
                    isFlexible
                    isDisabled={line.quantity >= variant.availableQuantity}
                    onPress={addToCart}
                />
                <AppButton
                    label={t("shop.viewCart")}
                    icon="cart-check"
                    isFlexible
                    onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
                />
            </Row>
        );
    }
    const disabledLabel = [
        (!product.isInStock || variant?.availableQuantity === 0) && t("shop.soldOut"),
        !variant && t("shop.chooseSize"),
        lines.length >= MAX_CART_LINE_COUNT && t("shop.cartIsFull"),
    ].find((label) => label !== false);
    return (
        <AppButton
            label={disabledLabel ?? t("shop.addToCart")}
            isDisabled={disabledLabel !== undefined}
            onPress={addToCart}
        />
    );
}

const styles = StyleSheet.create({ price: { justifyContent: "space-between" }, taxNote: { letterSpacing: 0 } });
