import type { activitiesContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getActivity, getRecordedActivity } from "./activities.repository";
import { deleteActivity, saveActivity } from "./activities.service";
import { listActivityChanges } from "./activityChanges.repository";

export function createActivitiesRoutes(context: ServerContext): RouteHandlers<typeof activitiesContracts> {
    return {
        createActivity: ({ userId, body }) => saveActivity(context, userId, body),
        listActivityChanges: ({ userId, query }) =>
            listActivityChanges(context.database, userId, query.afterChangeNumber),
        getActivity: ({ userId, params }) => getActivity(context.database, userId, params.id),
        getActivityTrack: ({ userId, params }) => getRecordedActivity(context.database, userId, params.id),
        async deleteActivity({ userId, params }) {
            await deleteActivity(context, userId, params.id);
            return {};
        },
    };
}
