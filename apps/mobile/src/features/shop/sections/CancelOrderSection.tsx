import type { Order } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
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
    const [isAsking, setIsAsking] = useState(false);
    const closeDialog = (): void => setIsAsking(false);
    const isPaid = order.status === "paid";
    if (!isPaid && (!order.isOpen || order.isConfirming)) return null;
    const total = formatMoney(order.totalMinor, order.currency);
    return (
        <>
            <AppButton label={t("orders.cancel")} variant="outlined" tone="danger" onPress={() => setIsAsking(true)} />
            {isAsking && (
                <ConfirmDialog
                    title={t("orders.cancelTitle")}
                    message={isPaid ? t("orders.cancelPaidMessage", { total }) : t("orders.cancelUnpaidMessage")}
                    confirmLabel={t("orders.cancel")}
                    dismissLabel={t("orders.keep")}
                    isDestructive
                    isLoading={cancelOrder.isPending}
                    onConfirm={() =>
                        cancelOrder.mutate({ params: { id: order.id } }, { onError, onSettled: closeDialog })
                    }
                    onDismiss={closeDialog}
                />
            )}
        </>
    );
}
