import { decodePolyline, getDistanceM, getHeadingDeg, MINUTE_MS, resamplePath, type Challenge } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { useNearbyPosition } from "../../../hooks/location/useNearbyPosition";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";

const COMPASS_POINTS = ["north", "northEast", "east", "southEast", "south", "southWest", "west", "northWest"] as const;
const HEADING_DISTANCE_M = 60;

type Props = { challenge: Challenge };

export function ChallengeDirectionsSection({ challenge }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const position = useNearbyPosition().data;
    const { startWayName: wayName, isLoop, isBicycleAllowed } = challenge;
    const [start, next] = resamplePath(decodePolyline(challenge.routePolyline), HEADING_DISTANCE_M);
    if (!start || !next) return null;

    const compassIndex = Math.round((getHeadingDeg(start, next) / 360) * COMPASS_POINTS.length);
    const distance = position && joinQuantity(formatter.formatDistance(getDistanceM(position, start), 1));
    // A week ends on Monday at 00:00, which reads more clearly as Sunday's last minute.
    const lastMinute = formatter.formatDate(challenge.expiresAtMs - MINUTE_MS, "dateTime");
    return (
        <ContentCard>
            <ListRow
                icon="map-marker-outline"
                title={wayName ? t("challenges.startsOn", { wayName }) : t("challenges.startsAtMarker")}
                subtitle={distance ? t("challenges.startDistance", { distance }) : undefined}
            />
            <ListRow
                icon="compass-outline"
                title={t(`challenges.heading.${COMPASS_POINTS.at(compassIndex) ?? "north"}`)}
                subtitle={t(isLoop ? "challenges.loopDirections" : "challenges.oneWayDirections")}
            />
            <ListRow
                icon={isBicycleAllowed ? "bike" : "run"}
                title={t(isBicycleAllowed ? "challenges.runOrRide" : "challenges.onFootOnly")}
                subtitle={t(isBicycleAllowed ? "challenges.bicycleAllowed" : "challenges.bicycleNotAllowed")}
            />
            {challenge.status === "open" && (
                <ListRow
                    icon="calendar-clock-outline"
                    title={t("challenges.deadline", { time: lastMinute })}
                    subtitle={t("challenges.completionHint")}
                />
            )}
        </ContentCard>
    );
}
