import type { ReactNode } from "react";
import type { MapMarker } from "../../../adapters/map";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useRecording } from "../../../store/recording.store";
import { LocationWarning } from "../../recording/components/LocationGate";
import { StorageFailureBanner } from "../../recording/components/StorageFailureBanner";
import { LiveMapSection } from "../../recording/sections/LiveMapSection";

type Props = { footer: ReactNode; extraMarkers?: MapMarker[]; children: ReactNode };

/** The body of a live race screen. The figures come first, and the map takes the space that is left. */
export function LiveRaceContainer({ footer, extraMarkers, children }: Props): ReactNode {
    const recording = useRecording();
    return (
        <ScreenContainer footer={footer}>
            <StorageFailureBanner recording={recording} />
            <LocationWarning />
            {children}
            <LiveMapSection
                recording={recording}
                guidePolyline={recording?.header.guidePolyline ?? null}
                extraMarkers={extraMarkers}
            />
        </ScreenContainer>
    );
}
