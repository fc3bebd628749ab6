import { SECOND_MS } from "@lapwing/core";
import { useEffect, useState } from "react";
import { callControl } from "../control";

/** Reads a list from the control server every `intervalMs`. It keeps the last list while the server is down. */
export function usePolledList<Item>(path: string, intervalMs = SECOND_MS): Item[] {
    const [items, setItems] = useState<Item[]>([]);
    useEffect(() => {
        const loadItems = (): void => void callControl<Item[]>(path).then(setItems, () => undefined);
        loadItems();
        const timer = setInterval(loadItems, intervalMs);
        return () => clearInterval(timer);
    }, [path, intervalMs]);
    return items;
}
