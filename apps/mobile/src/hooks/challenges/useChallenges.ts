import { useApiQuery } from "../api/useApiQuery";
import { useNearbyQuery, type NearbyQuery } from "../location/useNearbyQuery";

/**
 * Reads this week's challenges. The position leaves the phone only while the server has none to list.
 * Offline behaviour: a loaded list stays in view; otherwise the screen offers Retry.
 */
export function useChallenges(): NearbyQuery<"listChallenges"> {
    const storedQuery = useApiQuery("listChallenges", { query: {} });
    const isGenerationNeeded = storedQuery.data?.length === 0;
    const generationQuery = useNearbyQuery("listChallenges", isGenerationNeeded);
    return isGenerationNeeded ? generationQuery : { query: storedQuery, isPositionMissing: false };
}
