import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { NearbyContent } from "../../../components/NearbyContent";
import { useChallenges } from "../../../hooks/challenges/useChallenges";
import { ChallengeRow } from "../components/ChallengeRow";
import { OpenStreetMapCredit } from "../components/OpenStreetMapCredit";

export function NearbyChallengesSection(): ReactNode {
    const { t } = useTranslation();
    const nearbyQuery = useChallenges();
    const challenges = nearbyQuery.query.data ?? [];
    const totalCount = challenges.length;
    const doneCount = challenges.filter(({ status }) => status === "done").length;
    return (
        <ContentCard
            title={t("challenges.sectionTitle")}
            subtitle={totalCount > 0 ? t("challenges.doneCount", { doneCount, totalCount }) : undefined}
        >
            <NearbyContent
                {...nearbyQuery}
                isCompact
                empty={{
                    icon: "map-search-outline",
                    title: t("challenges.noWaysTitle"),
                    message: t("challenges.noWaysMessage"),
                }}
            >
                {() => (
                    <>
                        {challenges.map((challenge) => (
                            <ChallengeRow key={challenge.id} challenge={challenge} />
                        ))}
                        <OpenStreetMapCredit />
                    </>
                )}
            </NearbyContent>
        </ContentCard>
    );
}
