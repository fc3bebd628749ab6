import type { ReactNode } from "react";
import { useRace, useRaceProgress } from "../../../store/racing.store";
import { UnfinishedRaceResult } from "../../race/components/UnfinishedRaceResult";
import { LiveSprintSection } from "../sections/LiveSprintSection";
import { SprintResultSection } from "../sections/SprintResultSection";

export function SprintRaceScreen(): ReactNode {
    const race = useRace();
    const progress = useRaceProgress();
    if (race?.kind !== "sprint") return null;
    if (race.durationMs !== null) return <SprintResultSection race={race} durationMs={race.durationMs} />;
    return progress ? <LiveSprintSection race={race} progress={progress} /> : <UnfinishedRaceResult race={race} />;
}
