import type { RaceProgress } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { StatFigure } from "../../../components/StatTile";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { formatCourse, formatCourseDistance } from "../../../services/racing/raceText";
import type { Race } from "../../../services/racing/RaceTracker";
import { useRecording } from "../../../store/recording.store";
import { LiveRaceContainer } from "../../race/components/LiveRaceContainer";
import { RaceCountdown } from "../../race/components/RaceCountdown";
import { RaceLane } from "../../race/components/RaceLane";
import { formatSeconds } from "../../race/formatSeconds";
import { FinishDialog } from "../../recording/components/FinishDialog";

const STOPWATCH_INTERVAL_MS = 100;

type Props = { race: Race; progress: RaceProgress };

export function LiveSprintSection({ race, progress }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const recording = useRecording();
    const [isStopping, setIsStopping] = useState(false);
    return (
        <LiveRaceContainer
            footer={
                <AppButton
                    label={t("race.sprint.stop")}
                    icon="stop"
                    variant="outlined"
                    size="large"
                    onPress={() => setIsStopping(true)}
                />
            }
        >
            <RaceCountdown startTimeMs={race.startTimeMs}>
                <ContentCard>
                    <Stopwatch startTimeMs={race.startTimeMs} />
                </ContentCard>
            </RaceCountdown>
            <ContentCard>
                <RaceLane
                    name={formatCourse(race)}
                    distanceM={progress.distanceM}
                    courseDistanceM={race.distanceM}
                    figure={formatCourseDistance(Math.floor(progress.distanceM))}
                    isOwn
                />
            </ContentCard>
            {isStopping && recording && (
                <FinishDialog
                    distanceM={recording.stats.distanceM}
                    onSaved={() => navigation.goBack()}
                    onDiscarded={() => navigation.goBack()}
                    onDismiss={() => setIsStopping(false)}
                />
            )}
        </LiveRaceContainer>
    );
}

function Stopwatch({ startTimeMs }: Pick<Race, "startTimeMs">): ReactNode {
    const { t } = useTranslation();
    const time = formatSeconds(useFormatter(), useNow(STOPWATCH_INTERVAL_MS) - startTimeMs);
    return <StatFigure label={t("stats.time")} {...time} variant="hero" isCentered />;
}
