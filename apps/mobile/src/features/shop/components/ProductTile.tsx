import type { ProductSummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { Touchable } from "../../../components/Touchable";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";
import { ProductImage } from "./ProductImage";

type Props = { product: ProductSummary };

export function ProductTile({ product }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const colors = useColors();
    const formatMoney = useMoneyFormatter();
    return (
        <Touchable
            onPress={() => navigation.navigate("Product", { productId: product.id })}
            style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
            <ProductImage imageKey={product.imageKey} />
            <Column gap="tiny" style={styles.text}>
                <AppText numberOfLines={2}>{product.name}</AppText>
                <AppText variant="cardTitle" color={product.isInStock ? "text" : "secondaryText"}>
                    {formatMoney(product.priceMinor, product.currency)}
                </AppText>
            </Column>
            {!product.isInStock && (
                <View style={styles.chip}>
                    <StatusChip label={t("shop.soldOut")} />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
    text: { flexGrow: 1, justifyContent: "space-between", padding: SPACING.gap },
    chip: { position: "absolute", top: SPACING.small, left: SPACING.small },
});
