import { BADGES, QUESTS, type BadgeCode, type PowerUpKind, type QuestCode } from "@lapwing/core";
import type { IconName } from "../../components/AppIcon";
import { joinQuantity, type Formatter } from "../../i18n/formatter";
import { i18n } from "../../i18n/i18n";

export const POWER_UP_ICONS: Record<PowerUpKind, IconName> = {
    doubleXp: "lightning-bolt",
    streakShield: "shield-star",
};

export const BADGE_ICONS: Record<BadgeCode, IconName> = {
    firstActivity: "shoe-print",
    run5k: "run",
    run10k: "run-fast",
    halfMarathon: "medal",
    ride50k: "bike",
    ride100k: "bike-fast",
    climb: "image-filter-hdr",
    totalDistance: "road-variant",
    firstChallenge: "compass",
    tenChallenges: "map-check",
    segmentClaim: "crown",
    weekStreak: "fire",
    level10: "bird",
};

/** Targets are round in kilometers. In miles they need both decimals: a run of 3.1 mi falls short of 5 km. */
export function formatTargetDistance(formatter: Formatter, distanceM: number): string {
    const kilometerDigitCount = distanceM % 1000 === 0 ? 0 : 1;
    return joinQuantity(formatter.formatDistance(distanceM, formatter.units === "km" ? kilometerDigitCount : 2));
}

export function formatGainedXp(formatter: Formatter, xp: number): string {
    return i18n.t("progress.gainedXp", { xp: formatter.formatNumber(xp) });
}

export function getQuestName(formatter: Formatter, code: QuestCode): string {
    const { goal, target } = QUESTS[code];
    return i18n.t(`progress.quests.names.${code}`, {
        target: goal === "distance" ? formatTargetDistance(formatter, target) : formatter.formatNumber(target),
    });
}

export function getBadgeCondition(formatter: Formatter, code: BadgeCode): string {
    const { target, thresholdM = 0 } = BADGES[code];
    return i18n.t(`progress.badges.${code}.condition`, {
        target: formatter.formatNumber(target),
        distance: formatTargetDistance(formatter, thresholdM),
        elevation: joinQuantity(formatter.formatLength(thresholdM)),
    });
}
