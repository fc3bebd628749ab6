import type { ReactNode } from "react";
import { StatFigure, StatGrid } from "../../../components/StatTile";
import { useLiveFigures } from "../../../hooks/recording/useLiveFigures";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";

type Props = { recording: RecordingSnapshot | null };

export function LiveFiguresSection({ recording }: Props): ReactNode {
    const { distance, time, pace, speed, avgSpeed } = useLiveFigures(recording);
    return (
        <>
            <StatFigure {...distance} variant="hero" isCentered />
            <StatGrid stats={[time, pace, speed, avgSpeed]} />
        </>
    );
}
