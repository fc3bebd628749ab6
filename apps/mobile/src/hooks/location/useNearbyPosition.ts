import { MINUTE_MS, type LatLng } from "@lapwing/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";

/** About 100 m: enough for a "near me" list, and stable as part of a cache key. */
function roundCoordinate(degrees: number): number {
    return Number(degrees.toFixed(3));
}

/** `data` is null when no position is available, as without permission. */
export function useNearbyPosition(): UseQueryResult<LatLng | null> {
    const { location } = useServices();
    return useQuery({
        queryKey: queryKeys.device("position"),
        staleTime: MINUTE_MS,
        async queryFn() {
            const fix = await location.getRecentFix();
            return fix && { lat: roundCoordinate(fix.lat), lng: roundCoordinate(fix.lng) };
        },
    });
}
