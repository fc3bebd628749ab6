import { countCartUnits } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useCartLines } from "../../../store/shop.store";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";

export function ShopHeaderActions(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const backgroundColor = useColors().primary;
    const unitCount = countCartUnits(useCartLines());
    return (
        <>
            <IconAction
                icon="package-variant-closed"
                label={t("orders.title")}
                onPress={() => navigation.navigate("Orders")}
            />
            <View>
                <IconAction
                    icon="cart-outline"
                    label={t("shop.cart.open", { count: unitCount })}
                    onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
                />
                {unitCount > 0 && (
                    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
                        <AppText variant="label" color="onAccent" isCentered allowFontScaling={false}>
                            {unitCount}
                        </AppText>
                    </View>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: "absolute",
        top: 2,
        right: 0,
        minWidth: 18,
        paddingVertical: 1,
        paddingHorizontal: SPACING.tiny,
        borderRadius: RADIUS.pill,
        pointerEvents: "none",
    },
});
