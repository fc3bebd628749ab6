import type { RouteInput } from "@lapwing/core";
import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { useNearbyPosition } from "./useNearbyPosition";

type NearbyRouteName = "listChallenges" | "listNearbySegments";

/** `query` never runs while `isPositionMissing`. */
export type NearbyQuery<Name extends NearbyRouteName> = { query: ApiQuery<Name>; isPositionMissing: boolean };

/** Reads a route that takes the phone's position. The last response stays in view while the position changes. */
export function useNearbyQuery<Name extends NearbyRouteName>(name: Name, isEnabled = true): NearbyQuery<Name> {
    const position = useNearbyPosition().data;
    const input = isEnabled && position ? ({ query: position } as RouteInput<Name>) : null;
    return {
        query: useApiQuery(name, input, { placeholderData: keepPreviousData }),
        isPositionMissing: position === null,
    };
}
