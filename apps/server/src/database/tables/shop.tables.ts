import type { Address, Order, OrderLine } from "@lapwing/core";
import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";
import type { Refund } from "../../adapters/paymentProcessor";

export type ShopTables = {
    shopCurrencies: { currency: string };
    shopSettings: { baseCurrency: string; contactEmail: string; postalAddress: string };
    productCategories: { name: string; position: Generated<number> };
    products: {
        id: Generated<string>;
        position: Generated<number>;
        name: string;
        category: string;
        description: string;
        imageKeys: string[];
        isListed: Generated<boolean>;
        isAdvertised: Generated<boolean>;
        searchText: GeneratedAlways<string>;
    };
    productPrices: { productId: string; currency: string; priceMinor: number };
    productVariants: {
        id: Generated<string>;
        productId: string;
        position: Generated<number>;
        size: Generated<string>;
        /** Unsold units, including those that open orders have reserved. */
        stock: number;
    };
    shippingRates: { countryCode: string; currency: string; priceMinor: number };
    unservedDestinations: { countryCode: string; postalPrefix: Generated<string> };
    orders: {
        id: string;
        number: GeneratedAlways<number>;
        userId: string;
        status: Generated<Order["status"]>;
        failureReason: Order["failureReason"];
        refundStatus: Order["refundStatus"];
        lines: JSONColumnType<OrderLine[]>;
        address: JSONColumnType<Address>;
        currency: string;
        shippingMinor: number;
        totalMinor: number;
        paymentRef: string | null;
        isConfirming: Generated<boolean>;
        /** A signed success event named this order with another payment, amount or currency. */
        hasPaymentMismatch: Generated<boolean>;
        carrier: string | null;
        trackingNumber: string | null;
        trackingUrl: string | null;
        createdAt: Date;
        /** Set while the order is open. Clearing it releases the order's reservations. */
        reservedUntil: Date | null;
        paidAt: Date | null;
    };
    stockReservations: { variantId: string; orderId: string; quantity: number };
    orderRefunds: Refund & { orderId: string };
    /** The outbox. A trigger on `orders` fills it. */
    orderMails: {
        id: GeneratedAlways<number>;
        orderId: string;
        kind: "paid" | "shipped" | "refunded" | "refundFailed";
        retryAt: Generated<Date>;
    };
};
