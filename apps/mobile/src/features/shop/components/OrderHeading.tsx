import type { Order } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Tone } from "../../../theme/tokens";
import { getOrderStage, type OrderStage } from "../getOrderStage";

const STAGE_CHIPS: Record<OrderStage, { icon: IconName; tone?: Tone }> = {
    unpaid: { icon: "clock-outline" },
    confirming: { icon: "timer-sand", tone: "primary" },
    paid: { icon: "check", tone: "primary" },
    shipped: { icon: "truck-outline", tone: "primary" },
    failed: { icon: "close", tone: "live" },
    refunding: { icon: "undo" },
    refunded: { icon: "undo" },
    refundFailed: { icon: "alert-outline", tone: "live" },
};

type Props = { order: Order };

export function OrderHeading({ order }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const stage = getOrderStage(order);
    return (
        <Row gap="small">
            <Column isFlexible gap="none">
                <AppText variant="cardTitle">{t("orders.number", { number: order.number })}</AppText>
                <AppText variant="caption" color="secondaryText">
                    {formatter.formatDate(order.createdAtMs, "date")}
                </AppText>
            </Column>
            <StatusChip {...STAGE_CHIPS[stage]} label={t(`orders.stages.${stage}.label`)} />
        </Row>
    );
}
