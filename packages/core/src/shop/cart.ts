import { z } from "zod";
import { currencySchema, idSchema } from "../api/schemas";
import { amountMinorSchema } from "./money";

export const MAX_LINE_QUANTITY = 10;
export const MAX_CART_LINE_COUNT = 30;

const cartItemSchema = z.object({ variantId: idSchema, quantity: z.int().min(1).max(MAX_LINE_QUANTITY) });
export type CartItem = z.infer<typeof cartItemSchema>;

function mergeCartItems(items: CartItem[]): CartItem[] {
    const quantities = new Map<string, number>();
    for (const { variantId, quantity } of items) quantities.set(variantId, (quantities.get(variantId) ?? 0) + quantity);
    return [...quantities].map(([variantId, quantity]) => ({ variantId, quantity }));
}

const cartItemListSchema = z.array(cartItemSchema).min(1).max(MAX_CART_LINE_COUNT);

/** Items of one variant are merged, so that every later check sees their sum. */
export const cartItemsSchema = cartItemListSchema.transform(mergeCartItems).pipe(cartItemListSchema);

/** `size` is empty for a product that has only one. */
export const orderLineSchema = cartItemSchema.extend({
    productId: idSchema,
    name: z.string(),
    size: z.string(),
    imageKey: z.string(),
    unitPriceMinor: amountMinorSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** A line as the athlete last saw it. */
export const cartLineSchema = orderLineSchema.extend({ currency: currencySchema });
export type CartLine = z.infer<typeof cartLineSchema>;

/** Today's prices and stock. It omits a variant that is no longer sold. Shipping is 0 without a destination. */
export const cartQuoteSchema = z.object({
    currency: currencySchema,
    lines: z.array(orderLineSchema.extend({ availableQuantity: z.int() })),
    shippingMinor: amountMinorSchema,
    totalMinor: amountMinorSchema,
});
export type CartQuote = z.infer<typeof cartQuoteSchema>;

export type CartChange = {
    previous: CartLine;
    /** Null when the variant is sold out or no longer sold. */
    current: CartLine | null;
    hasNewPrice: boolean;
};

export function getCartItems(lines: CartItem[]): CartItem[] {
    return lines.map(({ variantId, quantity }) => ({ variantId, quantity }));
}

export function countCartUnits(lines: CartItem[]): number {
    return lines.reduce((unitCount, line) => unitCount + line.quantity, 0);
}

export function computeTotalMinor(lines: OrderLine[], shippingMinor: number): number {
    return lines.reduce((totalMinor, line) => totalMinor + line.unitPriceMinor * line.quantity, shippingMinor);
}

/** Lists the lines that cannot be bought at the price and in the quantity that the athlete last saw. */
export function findCartChanges(lines: CartLine[], quote: CartQuote): CartChange[] {
    return lines.flatMap((previous): CartChange[] => {
        const quotedLine = quote.lines.find((line) => line.variantId === previous.variantId);
        if (!quotedLine?.availableQuantity) return [{ previous, current: null, hasNewPrice: false }];
        const { availableQuantity, ...line } = quotedLine;
        const current = { ...line, currency: quote.currency, quantity: Math.min(previous.quantity, availableQuantity) };
        const hasNewPrice =
            current.unitPriceMinor !== previous.unitPriceMinor || current.currency !== previous.currency;
        return hasNewPrice || current.quantity < previous.quantity ? [{ previous, current, hasNewPrice }] : [];
    });
}

export function applyCartChanges(lines: CartLine[], changes: CartChange[]): CartLine[] {
    return lines.flatMap((line) => {
        const change = changes.find(({ previous }) => previous.variantId === line.variantId);
        return change ? (change.current ?? []) : line;
    });
}
