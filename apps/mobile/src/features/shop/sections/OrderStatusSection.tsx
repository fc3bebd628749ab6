import { STOCK_RESERVATION_MINUTES, type Order } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Divider } from "react-native-paper";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { Column } from "../../../components/Stack";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useCartLines } from "../../../store/shop.store";
import { OrderHeading } from "../components/OrderHeading";
import { getOrderStage } from "../getOrderStage";

type Props = { order: Order };

export function OrderStatusSection({ order }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const formatMoney = useMoneyFormatter();
    const hasCart = useCartLines().length > 0;
    const { mutate: openUrl } = useAction((url: string) => Linking.openURL(url));
    const { failureReason, carrier, trackingNumber, trackingUrl } = order;
    const stage = getOrderStage(order);
    const values = { total: formatMoney(order.totalMinor, order.currency), minutes: STOCK_RESERVATION_MINUTES };
    const reason = failureReason && stage !== "confirming" && t(`orders.failureReasons.${failureReason}`);
    return (
        <ContentCard>
            <OrderHeading order={order} />
            <Divider />
            <Column gap="tiny" aria-live="polite">
                <AppText role="heading" variant="title">
                    {t(`orders.stages.${stage}.title`, values)}
                </AppText>
                <AppText color="secondaryText">
                    {[reason, t(`orders.stages.${stage}.message`, values)].filter(Boolean).join(" ")}
                </AppText>
            </Column>
            {trackingNumber !== null && (
                <ListRow icon="truck-outline" title={carrier ?? t("orders.tracking")}>
                    <AppText selectable variant="caption" color="secondaryText">
                        {trackingNumber}
                    </AppText>
                </ListRow>
            )}
            {trackingUrl !== null && (
                <AppButton label={t("orders.trackParcel")} icon="open-in-new" onPress={() => openUrl(trackingUrl)} />
            )}
            {hasCart && (stage === "unpaid" || stage === "failed") && (
                <AppButton
                    label={t("orders.returnToCart")}
                    onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
                />
            )}
        </ContentCard>
    );
}
