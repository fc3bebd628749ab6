import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useRecording } from "../../../store/recording.store";
import { LocationGate, LocationWarning } from "../components/LocationGate";
import { StorageFailureBanner } from "../components/StorageFailureBanner";
import { LiveControlsSection } from "../sections/LiveControlsSection";
import { LiveFiguresSection } from "../sections/LiveFiguresSection";
import { LiveMapSection } from "../sections/LiveMapSection";
import { StartControlsSection } from "../sections/StartControlsSection";

type Props = StaticScreenProps<{ guidePolyline?: string } | undefined>;

export function RecordingScreen({ route }: Props): ReactNode {
    const recording = useRecording();
    const guidePolyline = route.params?.guidePolyline ?? recording?.header.guidePolyline ?? null;
    return (
        <LocationGate isBypassed={recording !== null}>
            <ScreenContainer
                footer={
                    recording ? (
                        <LiveControlsSection recording={recording} />
                    ) : (
                        <StartControlsSection guidePolyline={guidePolyline} />
                    )
                }
            >
                <StorageFailureBanner recording={recording} />
                <LocationWarning />
                <LiveMapSection recording={recording} guidePolyline={guidePolyline} />
                <LiveFiguresSection recording={recording} />
            </ScreenContainer>
        </LocationGate>
    );
}
