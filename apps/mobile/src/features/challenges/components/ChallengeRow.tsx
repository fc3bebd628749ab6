import type { Challenge } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { ChallengeStatusChip } from "./ChallengeStatusChip";

type Props = { challenge: Challenge };

export function ChallengeRow({ challenge }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const distance = joinQuantity(useFormatter().formatDistance(challenge.lengthM, 1));
    return (
        <ListRow
            leading={<RouteThumbnail polylines={[challenge.routePolyline]} />}
            title={challenge.title}
            onPress={() => navigation.navigate("Challenge", { challengeId: challenge.id })}
        >
            <AppText variant="label">{t("challenges.summary", { distance, xp: challenge.xp })}</AppText>
            {challenge.status === "open" ? (
                <AppText variant="caption" color="secondaryText">
                    {t(challenge.isBicycleAllowed ? "challenges.runOrRide" : "challenges.onFootOnly")}
                </AppText>
            ) : (
                <ChallengeStatusChip status={challenge.status} />
            )}
        </ListRow>
    );
}
