import { findCartChanges, type CartChange, type CartLine, type ShippingDestination } from "@lapwing/core";
import { useProfile } from "../../store/session.store";
import { useCartLines } from "../../store/shop.store";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";

export type QuotedCart = { lines: CartLine[]; quote: ApiQuery<"quoteCart">; changes: CartChange[] };

/** Compares the stored cart with today's prices and stock. With a destination, the quote has the total to pay. */
export function useCart(destination?: ShippingDestination): QuotedCart {
    const lines = useCartLines();
    const { currency } = useProfile();
    // Without a destination no total is needed, so changing a quantity sends no request.
    const items = lines.map(({ variantId, quantity }) => ({ variantId, quantity: destination ? quantity : 1 }));
    const input = items.length > 0 ? { body: { currency, items, destination } } : null;
    const quote = useApiQuery("quoteCart", input, { staleTime: 0, gcTime: 0 });
    return { lines, quote, changes: quote.data ? findCartChanges(lines, quote.data) : [] };
}
