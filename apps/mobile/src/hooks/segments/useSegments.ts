import type { SegmentBoardEntry } from "@lapwing/core";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { useApiMutation, type ApiMutation } from "../api/useApiMutation";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { useNearbyQuery, type NearbyQuery } from "../location/useNearbyQuery";

/** Offline behaviour: segments need the server, so their screens offer Retry. Efforts follow the upload. */
export function useNearbySegments(): NearbyQuery<"listNearbySegments"> {
    return useNearbyQuery("listNearbySegments");
}

export function useSegment(id: string): ApiQuery<"getSegment"> {
    return useApiQuery("getSegment", { params: { id } });
}

export function useSegmentBoard(id: string): PagedQuery<SegmentBoardEntry> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listSegmentBoard", id), (cursor) =>
        api.call("listSegmentBoard", { params: { id }, query: { cursor } }),
    );
}

export function useActivitySegments(activityId: string): ApiQuery<"listActivitySegments"> {
    return useApiQuery("listActivitySegments", { params: { id: activityId } });
}

export function useCreateSegment(): ApiMutation<"createSegment"> {
    return useApiMutation("createSegment", {
        invalidates: ["listNearbySegments", "listActivitySegments"],
        isErrorHandled: true,
    });
}

export function useDeleteSegment(onSuccess: () => void): ApiMutation<"deleteSegment"> {
    return useApiMutation("deleteSegment", { invalidates: ["listNearbySegments", "listActivitySegments"], onSuccess });
}
