import type { ReactNode } from "react";
import { useRace, useRaceProgress } from "../../../store/racing.store";
import { useRecording } from "../../../store/recording.store";
import { UnfinishedRaceResult } from "../../race/components/UnfinishedRaceResult";
import { GhostLoader } from "../components/GhostLoader";
import { GhostResultSection } from "../sections/GhostResultSection";
import { LiveGhostSection } from "../sections/LiveGhostSection";

export function GhostRaceScreen(): ReactNode {
    const race = useRace();
    const progress = useRaceProgress();
    const recording = useRecording();
    if (race?.kind !== "ghost") return null;
    return (
        <GhostLoader activityId={String(race.sourceId)}>
            {(ghost) => {
                if (race.durationMs !== null)
                    return <GhostResultSection race={race} durationMs={race.durationMs} ghost={ghost} />;
                if (!progress || !recording) return <UnfinishedRaceResult race={race} />;
                return <LiveGhostSection race={race} progress={progress} recording={recording} ghost={ghost} />;
            }}
        </GhostLoader>
    );
}
