import { formatAddressLines, formatMoney, type ShopContact } from "@lapwing/core";
import type { Mail } from "../../adapters/mailer";
import type { Tables } from "../../database/tables";
import type { OrderRow } from "./orders.repository";

const LANGUAGE_TAG = "en-GB";

export function composeOrderMail(kind: Tables["orderMails"]["kind"], order: OrderRow & ShopContact): Omit<Mail, "to"> {
    const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, order.currency, LANGUAGE_TAG);
    const total = formatAmount(order.totalMinor);
    const address = ["Delivery address:", ...formatAddressLines(order.address)].join("\n");
    const tracking = [order.carrier, order.trackingNumber, order.trackingUrl].filter(Boolean).join("\n");
    const [outcome, ...introduction] = {
        paid: ["is confirmed", `Thank you! We've received your payment of ${total}.`, address],
        shipped: ["is on its way", "Your parcel has left us.", tracking && `Tracking:\n${tracking}`, address],
        refunded: [
            "has been refunded",
            order.failureReason === "soldOut" && "We're sorry: an item sold out before your payment reached us.",
            `We've refunded ${total} to your card. Banks usually take 5 to 10 working days to show it.`,
        ],
        refundFailed: [
            "could not be refunded to your card",
            `Your bank didn't accept our refund of ${total}. Please write to ${order.contactEmail}, and we'll return it another way.`,
        ],
    }[kind];
    const receipt = [
        ...order.lines.map(
            ({ quantity, name, size, unitPriceMinor }) =>
                `${quantity} × ${name}${size && ` (${size})`}: ${formatAmount(quantity * unitPriceMinor)}`,
        ),
        `Delivery: ${formatAmount(order.shippingMinor)}`,
        `Total, tax included: ${total}`,
    ].join("\n");
    const signature = `Questions? Write to ${order.contactEmail}.\n${order.postalAddress}`;
    return {
        subject: `Your Lapwing order ${order.number} ${outcome}`,
        text: [...introduction, receipt, signature].filter(Boolean).join("\n\n"),
    };
}
