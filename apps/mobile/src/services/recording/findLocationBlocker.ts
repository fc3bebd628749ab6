import type { LocationPermission } from "../../adapters/location";

type Blocker = "undetermined" | "denied" | "approximate" | "serviceDisabled";

/** Returns why the phone cannot deliver precise fixes, or null when it can. */
export function findLocationBlocker({ level, isPrecise, isServiceEnabled }: LocationPermission): Blocker | null {
    if (!isServiceEnabled) return "serviceDisabled";
    if (level === "undetermined" || level === "denied") return level;
    return isPrecise ? null : "approximate";
}
