import { getGhostGap, getGhostRaceSeconds, locateGhost, type RaceProgress } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useNow } from "../../../hooks/useNow";
import type { Race } from "../../../services/racing/RaceTracker";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";
import { useColors } from "../../../theme/paperTheme";
import { GapCard } from "../../race/components/GapCard";
import { LiveRaceContainer } from "../../race/components/LiveRaceContainer";
import { RaceCountdown } from "../../race/components/RaceCountdown";
import { LiveControlsSection } from "../../recording/sections/LiveControlsSection";

type Props = { race: Race; progress: RaceProgress; recording: RecordingSnapshot; ghost: ActivityDetail };

export function LiveGhostSection({ race, progress, recording, ghost }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const getRaceSeconds = (timeMs: number): number =>
        getGhostRaceSeconds(race.startTimeMs, recording.header.pauses, timeMs);

    const raceSeconds = getRaceSeconds(useNow());
    const position = locateGhost(ghost.samples, raceSeconds);
    // Compared at the time of the athlete's last fix. At the current time, the gap would swing between fixes.
    const gap = getGhostGap(ghost.samples, progress.distanceM, getRaceSeconds(progress.timeMs));
    return (
        <LiveRaceContainer
            footer={<LiveControlsSection recording={recording} />}
            extraMarkers={
                position ? [{ id: "ghost", position, color: colors.text, label: t("race.ghost.marker") }] : []
            }
        >
            <RaceCountdown startTimeMs={race.startTimeMs}>
                <GapCard
                    gapM={gap.distanceM}
                    gapS={gap.durationS}
                    raceSeconds={raceSeconds}
                    remainingM={race.distanceM - progress.distanceM}
                />
            </RaceCountdown>
        </LiveRaceContainer>
    );
}
