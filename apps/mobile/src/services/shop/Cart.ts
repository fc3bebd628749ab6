import {
    applyCartChanges,
    MAX_LINE_QUANTITY,
    type CartChange,
    type CartLine,
    type Product,
    type ProductVariant,
} from "@lapwing/core";
import type { ShopStore } from "./shopStore";

/** A line whose quantity falls to 0 is removed. */
export function addToQuantity(lines: CartLine[], variantId: string, unitCount: number): CartLine[] {
    return lines
        .map((line) =>
            line.variantId === variantId
                ? { ...line, quantity: Math.min(line.quantity + unitCount, MAX_LINE_QUANTITY) }
                : line,
        )
        .filter((line) => line.quantity > 0);
}

export class Cart {
    constructor(private readonly store: ShopStore) {}

    /** Adds one unit, at the price on screen. */
    addProduct(
        { id, name, imageKey, priceMinor, currency }: Product,
        { id: variantId, size }: ProductVariant,
    ): Promise<void> {
        const details = { variantId, productId: id, name, size, imageKey, unitPriceMinor: priceMinor, currency };
        return this.changeLines((lines) => {
            const quantity = lines.find((line) => line.variantId === variantId)?.quantity ?? 0;
            const otherLines = lines.filter((line) => line.variantId !== variantId);
            return addToQuantity([...otherLines, { ...details, quantity }], variantId, 1);
        });
    }

    addUnits(variantId: string, unitCount: number): Promise<void> {
        return this.changeLines((lines) => addToQuantity(lines, variantId, unitCount));
    }

    acceptChanges(changes: CartChange[]): Promise<void> {
        return this.changeLines((lines) => applyCartChanges(lines, changes));
    }

    private changeLines(applyChange: (lines: CartLine[]) => CartLine[]): Promise<void> {
        return this.store.update(({ lines }) => ({ lines: applyChange(lines) }));
    }
}
