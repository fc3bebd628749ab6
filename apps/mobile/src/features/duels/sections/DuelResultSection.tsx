import { SECOND_MS, type Duel } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { formatDuration } from "../../../i18n/formatter";
import { describeDuelEnd, formatCourse } from "../../../services/racing/raceText";
import { useRace } from "../../../store/racing.store";
import { useProfile } from "../../../store/session.store";
import { RaceLane } from "../../race/components/RaceLane";
import { RaceResult } from "../../race/components/RaceResult";

type Props = { duel: Duel };

export function DuelResultSection({ duel }: Props): ReactNode {
    const { t } = useTranslation();
    const race = useRace();
    const hasWon = useProfile().id === duel.winnerId;
    const { title, body } = describeDuelEnd(duel);
    const { startsAtMs } = duel;
    const lanes = [
        { name: t("race.you"), progress: duel.ownProgress, isOwn: true },
        { name: duel.opponent.displayName, progress: duel.opponentProgress, isOwn: false },
    ];
    return (
        <RaceResult
            title={title}
            message={body}
            activityId={race?.sourceId === duel.id ? race.activityId : null}
            win={
                hasWon ? { duelId: duel.id, suggestedText: t("duels.postText", { course: formatCourse(duel) }) } : null
            }
        >
            {startsAtMs !== null && (
                <ContentCard title={formatCourse(duel)}>
                    {lanes.map(({ progress, ...lane }, index) => (
                        <RaceLane
                            key={index}
                            {...lane}
                            distanceM={progress.distanceM}
                            courseDistanceM={duel.distanceM}
                            figure={
                                progress.distanceM < duel.distanceM
                                    ? undefined
                                    : formatDuration((progress.t - startsAtMs) / SECOND_MS)
                            }
                        />
                    ))}
                </ContentCard>
            )}
        </RaceResult>
    );
}
