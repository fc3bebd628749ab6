import type { ActivityType } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useRecording } from "../../../store/recording.store";
import { OpenStreetMapCredit } from "../../challenges/components/OpenStreetMapCredit";
import { ActiveRaceCard } from "../../race/components/ActiveRaceCard";
import { LocationGate, LocationWarning } from "../components/LocationGate";
import { StorageFailureBanner } from "../components/StorageFailureBanner";
import { LiveControlsSection } from "../sections/LiveControlsSection";
import { LiveFiguresSection } from "../sections/LiveFiguresSection";
import { LiveMapSection } from "../sections/LiveMapSection";
import { StartControlsSection } from "../sections/StartControlsSection";

type Props = StaticScreenProps<{ guidePolyline?: string; activityType?: ActivityType } | undefined>;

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
                        <StartControlsSection initialType={route.params?.activityType} guidePolyline={guidePolyline} />
                    )
                }
            >
                <ActiveRaceCard />
                <StorageFailureBanner recording={recording} />
                <LocationWarning />
                <LiveMapSection recording={recording} guidePolyline={guidePolyline} />
                {guidePolyline !== null && <OpenStreetMapCredit />}
                <LiveFiguresSection recording={recording} />
            </ScreenContainer>
        </LocationGate>
    );
}
