import type { RouteName } from "@lapwing/core";

/** A key with fewer parts matches every key that starts with it. */
export const queryKeys = {
    /** A response of the API. */
    route: (name: RouteName, ...input: unknown[]) => ["route", name, ...input] as const,
    /** Read from the activities on this phone. */
    activities: (...parts: unknown[]) => ["activities", ...parts] as const,
    /** Read from the phone's system: permissions and the position. */
    device: (...parts: unknown[]) => ["device", ...parts] as const,
};
