import type { Order } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useCancelOrder } from "../../../hooks/shop/useOrders";

type Props = {
    order: Order;
    /** The order on screen may be outdated, as when it has shipped meanwhile. */
    onError(): void;
};

export function CancelOrderSection({ order, onError }: Props): ReactNode {
    const { t } = useTranslation();
    const formatMoney = useMoneyFormatter();
    const cancelOrder = useCancelOrder();
    const isPaid = order.status === "paid";
    if (!isPaid && (!order.isOpen || order.isConfirming)) return null;
    const total = formatMoney(order.totalMinor, order.currency);
    return (
        <ConfirmButton
            label={t("orders.cancel")}
            variant="outlined"
            tone="danger"
            isLoading={cancelOrder.isPending}
            dialog={{
                title: t("orders.cancelTitle"),
                message: isPaid ? t("orders.cancelPaidMessage", { total }) : t("orders.cancelUnpaidMessage"),
                confirmLabel: t("orders.cancel"),
                dismissLabel: t("orders.keep"),
                isDestructive: true,
            }}
            onConfirm={() => cancelOrder.mutate({ params: { id: order.id } }, { onError })}
        />
    );
}
