import { decodePolyline, getPathLengthM, resamplePath } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useColors } from "../theme/paperTheme";
import { RouteMap } from "./MapCard";

const WAYPOINT_COUNT = 3;

type Props = { label: string; polyline: string; height?: number };

/** A map of a route to follow. Numbered waypoints give its direction, which the ends of a loop cannot. */
export function DirectedRouteMap({ polyline, ...mapProps }: Props): ReactNode {
    const color = useColors().live;
    const { paths, waypoints } = useMemo(() => {
        const path = decodePolyline(polyline);
        const spacingM = getPathLengthM(path) / (WAYPOINT_COUNT + 1);
        return { paths: [path], waypoints: resamplePath(path, spacingM).slice(1, WAYPOINT_COUNT + 1) };
    }, [polyline]);
    const markers = waypoints.map((position, index) => {
        const label = String(index + 1);
        return { id: `waypoint-${label}`, position, color, label };
    });
    return <RouteMap {...mapProps} paths={paths} extraMarkers={markers} />;
}
