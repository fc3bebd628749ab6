import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { Column, Row } from "../../../components/Stack";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useIsRaceRecording, useRace } from "../../../store/racing.store";

/** Leads back to the race whose recording is running. It renders nothing without one. */
export function ActiveRaceCard(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const race = useRace();
    const isRecording = useIsRaceRecording();
    if (!race || !isRecording) return null;
    const openRace = (): void => {
        if (race.kind === "sprint") navigation.navigate("SprintRace");
        else if (race.kind === "ghost") navigation.navigate("GhostRace");
        else navigation.navigate("Duel", { duelId: String(race.sourceId) });
    };
    return (
        <ContentCard tone="live" onPress={openRace}>
            <Row>
                <AppIcon name="flag-checkered" color="live" />
                <Column isFlexible>
                    <AppText variant="strong">{t(`race.backTo.${race.kind}`)}</AppText>
                </Column>
                <AppIcon name="chevron-right" color="secondaryText" />
            </Row>
        </ContentCard>
    );
}
