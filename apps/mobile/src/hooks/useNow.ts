import { SECOND_MS } from "@lapwing/core";
import { useEffect, useReducer } from "react";
import { useServices } from "../providers/servicesContext";

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = SECOND_MS): number {
    const { clock } = useServices().adapters;
    const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    useEffect(() => {
        const timer = setInterval(requestRender, intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return clock.now();
}
