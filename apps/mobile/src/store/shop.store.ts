import type { CartLine } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useCartLines(): CartLine[] {
    return useStore(useServices().shop.store, (state) => state.lines);
}

export function usePlacedOrderId(): string | null {
    return useStore(useServices().shop.store, (state) => state.placedOrderId);
}
