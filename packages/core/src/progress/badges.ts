import type { ActivityType } from "../track/track";

export const BADGE_CODES = [
    "firstActivity",
    "run5k",
    "run10k",
    "halfMarathon",
    "ride50k",
    "ride100k",
    "climb",
    "totalDistance",
    "firstChallenge",
    "tenChallenges",
    "segmentClaim",
    "weekStreak",
    "level10",
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

type BadgeActivity = {
    type: ActivityType;
    distanceM: number;
    elevGainM: number;
    challengeCount: number;
    hasClaimedSegment: boolean;
};

/** An activity that was added (`sign` 1) or removed (-1), and the athlete's figures after that. */
export type BadgeChange = { activity: BadgeActivity; sign: 1 | -1; level: number; longestStreakDayCount: number };

/** A badge is held while its counter is at `target` or above, so no rule reads the athlete's history. */
type Badge = {
    target: number;
    updateCounter(counter: number, change: BadgeChange): number;
    /** The distance or elevation gain that its condition names. */
    thresholdM?: number;
};

const CLIMB_ELEVATION_GAIN_M = 300;
const TOTAL_DISTANCE_M = 500_000;

function defineSumBadge(target: number, getIncrement: (activity: BadgeActivity) => number | boolean): Badge {
    return { target, updateCounter: (counter, { activity, sign }) => counter + sign * Number(getIncrement(activity)) };
}

function defineDistanceBadge(expectedType: ActivityType, thresholdM: number): Badge {
    return {
        ...defineSumBadge(1, ({ type, distanceM }) => type === expectedType && distanceM >= thresholdM),
        thresholdM,
    };
}

export const BADGES: Record<BadgeCode, Badge> = {
    firstActivity: defineSumBadge(1, () => 1),
    run5k: defineDistanceBadge("run", 5000),
    run10k: defineDistanceBadge("run", 10_000),
    halfMarathon: defineDistanceBadge("run", 21_100),
    ride50k: defineDistanceBadge("ride", 50_000),
    ride100k: defineDistanceBadge("ride", 100_000),
    climb: {
        ...defineSumBadge(1, ({ elevGainM }) => Math.round(elevGainM) >= CLIMB_ELEVATION_GAIN_M),
        thresholdM: CLIMB_ELEVATION_GAIN_M,
    },
    totalDistance: { ...defineSumBadge(TOTAL_DISTANCE_M, ({ distanceM }) => distanceM), thresholdM: TOTAL_DISTANCE_M },
    firstChallenge: defineSumBadge(1, ({ challengeCount }) => challengeCount),
    tenChallenges: defineSumBadge(10, ({ challengeCount }) => challengeCount),
    segmentClaim: defineSumBadge(1, ({ hasClaimedSegment }) => hasClaimedSegment),
    weekStreak: { target: 7, updateCounter: (_, { longestStreakDayCount }) => longestStreakDayCount },
    level10: { target: 10, updateCounter: (_, { level }) => level },
};

export function listLockedBadgeCodes(earnedBadges: readonly { code: BadgeCode }[]): BadgeCode[] {
    return BADGE_CODES.filter((code) => !earnedBadges.some((badge) => badge.code === code));
}
