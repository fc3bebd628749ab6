// TODO: implement.
import type { LatLng } from "../geo/geometry";
import type { SharpTurn } from "../track/track";

export function hideRouteEnds(
    route: { paths: LatLng[][]; sharpTurns: SharpTurn[] },
    _privacySeed: string,
): { paths: LatLng[][]; sharpTurns: SharpTurn[] } {
    return route;
}
