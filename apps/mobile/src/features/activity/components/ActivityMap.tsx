import { simplifyPath } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapMarker } from "../../../adapters/map";
import { RouteMap } from "../../../components/MapCard";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";

const MAX_VERTEX_COUNT = 1500;

type Props = { activity: ActivityDetail; markers: MapMarker[]; isFlexible?: boolean };

export function ActivityMap({ activity: { spans, points }, markers, isFlexible }: Props): ReactNode {
    const { t } = useTranslation();
    const paths = useMemo(
        () => spans.map((span) => simplifyPath(span, (MAX_VERTEX_COUNT * span.length) / points.length)),
        [spans, points],
    );
    return (
        <RouteMap label={t("activity.map")} paths={paths} extraMarkers={markers} height={isFlexible ? 0 : undefined} />
    );
}
