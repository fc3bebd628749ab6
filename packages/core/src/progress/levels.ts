const LEVEL_XP_FACTOR = 100;

export function getLevel(xp: number): number {
    return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

/** Returns the least XP of `level`. */
export function getLevelStartXp(level: number): number {
    return LEVEL_XP_FACTOR * (level - 1) ** 2;
}
