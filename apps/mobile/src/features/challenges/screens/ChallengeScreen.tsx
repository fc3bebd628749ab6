import type { Challenge } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { DirectedRouteMap } from "../../../components/DirectedRouteMap";
import { NearbyContent } from "../../../components/NearbyContent";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column, Row } from "../../../components/Stack";
import { StatGrid } from "../../../components/StatTile";
import { useChallenges } from "../../../hooks/challenges/useChallenges";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { ChallengeStatusChip } from "../components/ChallengeStatusChip";
import { OpenStreetMapCredit } from "../components/OpenStreetMapCredit";
import { ChallengeDirectionsSection } from "../sections/ChallengeDirectionsSection";

type Props = StaticScreenProps<{ challengeId: string }>;

export function ChallengeScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { query, isPositionMissing } = useChallenges();
    const data = query.data && (query.data.find(({ id }) => id === route.params.challengeId) ?? null);
    return (
        <ScreenContainer footer={data && data.status !== "expired" && <ChallengeButton challenge={data} />}>
            <NearbyContent
                query={{ ...query, data }}
                isPositionMissing={isPositionMissing}
                empty={{
                    icon: "calendar-remove-outline",
                    title: t("challenges.expiredTitle"),
                    message: t("challenges.expiredMessage"),
                }}
            >
                {(challenge) => (
                    <>
                        <Row>
                            <Column isFlexible>
                                <AppText role="heading" variant="title">
                                    {challenge.title}
                                </AppText>
                            </Column>
                            <ChallengeStatusChip status={challenge.status} />
                        </Row>
                        <Column gap="tiny">
                            <DirectedRouteMap label={t("challenges.map")} polyline={challenge.routePolyline} />
                            <OpenStreetMapCredit />
                        </Column>
                        <StatGrid
                            stats={[
                                { label: t("stats.distance"), ...formatter.formatDistance(challenge.lengthM, 1) },
                                {
                                    label: t("challenges.reward"),
                                    value: `+${challenge.xp}`,
                                    unit: t("challenges.xpUnit"),
                                },
                            ]}
                        />
                        <ChallengeDirectionsSection challenge={challenge} />
                    </>
                )}
            </NearbyContent>
        </ScreenContainer>
    );
}

function ChallengeButton({ challenge }: { challenge: Challenge }): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { activityId, routePolyline: guidePolyline } = challenge;
    const activityType = challenge.isBicycleAllowed ? undefined : "run";
    return activityId ? (
        <AppButton
            label={t("challenges.viewActivity")}
            variant="outlined"
            onPress={() => navigation.navigate("Activity", { activityId })}
        />
    ) : (
        <AppButton
            label={t("challenges.start")}
            icon="play"
            onPress={() => navigation.navigate("Recording", { guidePolyline, activityType })}
        />
    );
}
