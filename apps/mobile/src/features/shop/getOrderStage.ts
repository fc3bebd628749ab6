import type { Order } from "@lapwing/core";
import type { orders } from "../../i18n/en/orders";

export type OrderStage = keyof typeof orders.stages;

const STAGE_BY_REFUND_STATUS = {
    due: "refunding",
    pending: "refunding",
    succeeded: "refunded",
    failed: "refundFailed",
} as const;

/** Combines an order's status with the progress of its payment or refund. */
export function getOrderStage({ status, isConfirming, refundStatus }: Order): OrderStage {
    if (isConfirming) return "confirming";
    if (refundStatus) return STAGE_BY_REFUND_STATUS[refundStatus];
    return status === "created" ? "unpaid" : status;
}
