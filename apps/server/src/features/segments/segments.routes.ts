import type { segmentsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getActivity } from "../activities/activities.repository";
import {
    deleteSegment,
    getSegment,
    listActivitySegments,
    listNearbySegments,
    listSegmentBoard,
} from "./segments.repository";
import { createSegment } from "./segments.service";

export function createSegmentsRoutes(context: ServerContext): RouteHandlers<typeof segmentsContracts> {
    const { database } = context;
    return {
        listNearbySegments: ({ userId, query }) => listNearbySegments(database, userId, query),
        createSegment: ({ userId, body }) => createSegment(context, userId, body),
        getSegment: ({ userId, params }) => getSegment(database, userId, params.id),
        async deleteSegment({ userId, params }) {
            await deleteSegment(database, userId, params.id);
            return {};
        },
        listSegmentBoard: ({ userId, params, query }) => listSegmentBoard(database, userId, params.id, query.cursor),
        async listActivitySegments({ userId, params }) {
            const activity = await getActivity(database, userId, params.id);
            return listActivitySegments(database, userId, activity.id);
        },
    };
}
