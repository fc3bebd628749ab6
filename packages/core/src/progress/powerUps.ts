import { HOUR_MS } from "../time/durations";

export const POWER_UP_KINDS = ["doubleXp", "streakShield"] as const;
export type PowerUpKind = (typeof POWER_UP_KINDS)[number];

export const DOUBLE_XP_DURATION_MS = 24 * HOUR_MS;

/** Returns what reaching `level` earns. */
export function getLevelPowerUp(level: number): PowerUpKind {
    return level % 2 === 0 ? "doubleXp" : "streakShield";
}
