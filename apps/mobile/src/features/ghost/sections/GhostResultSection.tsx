import { MINUTE_MS, SECOND_MS, type ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatGrid } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration, joinQuantity } from "../../../i18n/formatter";
import type { Race } from "../../../services/racing/RaceTracker";
import { RaceResult } from "../../race/components/RaceResult";
import { formatSeconds } from "../../race/formatSeconds";

type Props = { race: Race; durationMs: number; ghost: ActivitySummary };

export function GhostResultSection({ race, durationMs, ghost }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const ghostDurationMs = ghost.stats.movingSeconds * SECOND_MS;
    const hasWon = durationMs < ghostDurationMs;
    const marginMs = Math.abs(ghostDurationMs - durationMs);
    const margin =
        marginMs < MINUTE_MS ? joinQuantity(formatSeconds(formatter, marginMs)) : formatDuration(marginMs / SECOND_MS);
    const distance = formatter.formatDistance(race.distanceM);
    const suggestedText = t("race.ghost.postText", { margin, distance: joinQuantity(distance) });
    return (
        <RaceResult
            title={t(hasWon ? "race.ghost.won" : "race.ghost.lost")}
            message={t(hasWon ? "race.ghost.wonBy" : "race.ghost.lostBy", { margin })}
            activityId={race.activityId}
            win={hasWon ? { duelId: null, suggestedText } : null}
        >
            <StatGrid
                stats={[
                    { label: t("race.ownTime"), value: formatDuration(durationMs / SECOND_MS) },
                    { label: t("race.ghost.ghostTime"), value: formatDuration(ghost.stats.movingSeconds) },
                    { label: t("stats.distance"), ...distance },
                    {
                        label: t(race.type === "run" ? "stats.pace" : "stats.avgSpeed"),
                        ...formatter.formatPaceOrSpeed(race.type, (race.distanceM * SECOND_MS) / durationMs),
                    },
                ]}
            />
        </RaceResult>
    );
}
