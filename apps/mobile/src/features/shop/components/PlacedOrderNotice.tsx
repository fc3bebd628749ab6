import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { usePlacedOrderId } from "../../../store/shop.store";

/** Tells of a payment that completed while the app was closed or offline. */
export function PlacedOrderNotice(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const orderId = usePlacedOrderId();
    if (!orderId) return null;
    return (
        <NoticeBanner
            tone="primary"
            icon="check-circle-outline"
            message={t("orders.placedNotice")}
            action={{ label: t("orders.view"), onPress: () => navigation.navigate("Order", { orderId }) }}
        />
    );
}
