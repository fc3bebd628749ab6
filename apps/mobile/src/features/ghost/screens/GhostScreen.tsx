import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteMap } from "../../../components/MapCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { StatGrid } from "../../../components/StatTile";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";
import { RaceStartButton } from "../../race/components/RaceStartButton";
import { GpsChip } from "../../recording/components/GpsChip";
import { LocationGate, LocationWarning } from "../../recording/components/LocationGate";
import { GhostLoader } from "../components/GhostLoader";

const MAP_HEIGHT = 340;

type Props = StaticScreenProps<{ activityId: string }>;

export function GhostScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const { racing } = useServices();
    const navigation = useAppNavigation();
    const formatter = useFormatter();

    async function startRace(ghost: ActivityDetail): Promise<void> {
        await racing.startGhostRace(ghost, ghost.samples);
        navigation.replace("GhostRace");
    }

    return (
        <LocationGate>
            <GhostLoader activityId={route.params.activityId}>
                {(ghost) => (
                    <ScreenContainer
                        footer={
                            <RaceStartButton
                                label={t("race.ghost.start")}
                                icon="ghost"
                                type={ghost.type}
                                onStart={() => startRace(ghost)}
                            />
                        }
                    >
                        <LocationWarning />
                        <StatGrid
                            stats={[
                                { label: t("race.ghost.timeToBeat"), value: formatDuration(ghost.stats.movingSeconds) },
                                { label: t("stats.distance"), ...formatter.formatDistance(ghost.stats.distanceM) },
                            ]}
                        />
                        <NoticeBanner tone="primary" message={t("race.ghost.hint")} />
                        <RouteMap label={t("race.ghost.map")} paths={ghost.spans} height={MAP_HEIGHT}>
                            <GpsChip isRecording={false} />
                        </RouteMap>
                    </ScreenContainer>
                )}
            </GhostLoader>
        </LocationGate>
    );
}
