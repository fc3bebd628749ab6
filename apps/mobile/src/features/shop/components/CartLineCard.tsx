import type { CartLine } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { Column, Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";
import { ProductImage } from "./ProductImage";

type Props = { line: CartLine; maxQuantity: number };

export function CartLineCard({ line, maxQuantity }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { shop } = useServices();
    const borderColor = useColors().border;
    const formatMoney = useMoneyFormatter();
    const [isRemoving, setIsRemoving] = useState(false);
    const { mutate: addUnits } = useAction((unitCount: number) => shop.cart.addUnits(line.variantId, unitCount));
    const { name, size, quantity, productId } = line;
    return (
        <ContentCard>
            <Row style={styles.content}>
                <Touchable aria-label={name} onPress={() => navigation.navigate("Product", { productId })}>
                    <ProductImage imageKey={line.imageKey} size={88} />
                </Touchable>
                <Column isFlexible gap="tiny">
                    <AppText variant="strong">{name}</AppText>
                    {size !== "" && (
                        <AppText variant="caption" color="secondaryText">
                            {t("shop.sizeNamed", { size })}
                        </AppText>
                    )}
                    <Row isWrapping gap="tiny" style={styles.amounts}>
                        <AppText variant="cardTitle">
                            {formatMoney(line.unitPriceMinor * quantity, line.currency)}
                        </AppText>
                        <Row gap="none" style={[styles.stepper, { borderColor }]}>
                            {quantity > 1 ? (
                                <IconAction
                                    icon="minus"
                                    label={t("shop.cart.decrease", { name })}
                                    onPress={() => addUnits(-1)}
                                />
                            ) : (
                                <IconAction
                                    icon="trash-can-outline"
                                    label={t("shop.cart.remove", { name })}
                                    onPress={() => setIsRemoving(true)}
                                />
                            )}
                            <AppText variant="strong" isCentered aria-live="polite" style={styles.quantity}>
                                {quantity}
                            </AppText>
                            <IconAction
                                icon="plus"
                                label={t("shop.cart.increase", { name })}
                                isDisabled={quantity >= maxQuantity}
                                onPress={() => addUnits(1)}
                            />
                        </Row>
                    </Row>
                </Column>
            </Row>
            {isRemoving && (
                <ConfirmDialog
                    title={t("shop.cart.removeTitle")}
                    message={name}
                    confirmLabel={t("common.remove")}
                    isDestructive
                    onConfirm={() => addUnits(-quantity)}
                    onDismiss={() => setIsRemoving(false)}
                />
            )}
        </ContentCard>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: "flex-start" },
    amounts: { justifyContent: "space-between" },
    stepper: { borderWidth: 1, borderRadius: RADIUS.control },
    quantity: { minWidth: 20 },
});
