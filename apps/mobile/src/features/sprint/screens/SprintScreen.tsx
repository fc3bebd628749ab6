import { SPRINT_DISTANCES_M } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useUserPreferences } from "../../../store/preferences.store";
import { useRecording } from "../../../store/recording.store";
import { CourseDistanceChoice } from "../../race/components/CourseDistanceChoice";
import { RaceStartButton } from "../../race/components/RaceStartButton";
import { ActivityTypeChoice } from "../../recording/components/ActivityTypeChoice";
import { GpsChip } from "../../recording/components/GpsChip";
import { LocationGate, LocationWarning } from "../../recording/components/LocationGate";
import { PersonalBestsSection } from "../sections/PersonalBestsSection";

export function SprintScreen(): ReactNode {
    const { t } = useTranslation();
    const { sprints } = useServices().racing;
    const navigation = useAppNavigation();
    const isRecording = useRecording() !== null;
    const [type, setType] = useState(useUserPreferences().lastActivityType);
    const [distanceM, setDistanceM] = useState<number>(SPRINT_DISTANCES_M[0]);

    async function startSprint(): Promise<void> {
        await sprints.startSprint(type, distanceM);
        navigation.navigate("SprintRace");
    }

    return (
        <LocationGate>
            <ScreenContainer
                footer={
                    <RaceStartButton
                        label={t("race.sprint.start")}
                        icon="lightning-bolt"
                        type={type}
                        onStart={startSprint}
                    />
                }
            >
                <LocationWarning />
                <ActivityTypeChoice value={type} onChange={setType} />
                <CourseDistanceChoice distancesM={SPRINT_DISTANCES_M} value={distanceM} onChange={setDistanceM} />
                <ContentCard>
                    <GpsChip isRecording={isRecording} />
                    <AppText variant="caption" color="secondaryText">
                        {t("race.sprint.hint")}
                    </AppText>
                </ContentCard>
                <PersonalBestsSection type={type} />
            </ScreenContainer>
        </LocationGate>
    );
}
