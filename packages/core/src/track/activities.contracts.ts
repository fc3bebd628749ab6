import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema, idParamsSchema, idSchema, latLngSchema, timeMsSchema, timeZoneSchema } from "../api/schemas";
import { getPeriod } from "../time/periods";
import { ACTIVITY_TYPES, MAX_POINT_COUNT, type ActivityStats } from "./track";

const MAX_PAUSE_COUNT = 5000;
const MAX_UPLOAD_BYTES = MAX_POINT_COUNT * 25;

export const activityTypeSchema = z.enum(ACTIVITY_TYPES);

export const activityStatsSchema = z.object({
    distanceM: z.number(),
    movingSeconds: z.number(),
    elevGainM: z.number(),
    maxSpeedMps: z.number(),
    avgSpeedMps: z.number(),
    cadenceSpm: z.number().nullable(),
    sharpTurns: z.array(latLngSchema.extend({ angleDeg: z.number() })),
}) satisfies z.ZodType<ActivityStats>;

/** An activity as recorded, apart from its points. */
export const activityHeaderSchema = z.object({
    id: idSchema,
    type: activityTypeSchema,
    startedAtMs: timeMsSchema,
    endedAtMs: timeMsSchema,
    timeZone: timeZoneSchema,
    isAutoPauseEnabled: z.boolean(),
    pauses: z.array(z.object({ startTimeMs: timeMsSchema, endTimeMs: timeMsSchema })).max(MAX_PAUSE_COUNT),
});
export type ActivityHeader = z.infer<typeof activityHeaderSchema>;

const recordedActivitySchema = activityHeaderSchema.extend({ encodedPoints: z.string() });
export type RecordedActivity = z.infer<typeof recordedActivitySchema>;

export const activitySummarySchema = activityHeaderSchema
    .omit({ isAutoPauseEnabled: true, pauses: true })
    .extend({ stats: activityStatsSchema, thumbnailPolylines: z.array(z.string()) });
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

const uploadedActivitySchema = activitySummarySchema.extend({
    /** Why the activity earns no XP and no segment effort, or null when it does. */
    unrankedReason: z.enum(["tooFast", "overlap"]).nullable(),
});
export type UploadedActivity = z.infer<typeof uploadedActivitySchema>;

/** Returns the first day of the local month in which an activity started, as `yyyy-MM-dd`. */
export function getActivityMonth({ startedAtMs, timeZone }: Pick<ActivityHeader, "startedAtMs" | "timeZone">): string {
    return getPeriod("month", startedAtMs, timeZone).startDate;
}

/** `month` lets a phone find the activity in its history without a search. */
const activityDeletionSchema = z.object({ id: idSchema, month: z.string() });
export type ActivityDeletion = z.infer<typeof activityDeletionSchema>;

const activityChangesSchema = z.object({
    activities: z.array(activitySummarySchema),
    deletions: z.array(activityDeletionSchema),
    /** The `afterChangeNumber` of the next request. */
    lastChangeNumber: z.int(),
    hasMore: z.boolean(),
});
export type ActivityChanges = z.infer<typeof activityChangesSchema>;

export const activitiesContracts = defineContracts({
    createActivity: {
        method: "post",
        path: "/activities",
        summary: "Upload a finished activity. Idempotent by its id",
        body: recordedActivitySchema,
        maxBodyBytes: MAX_UPLOAD_BYTES,
        response: uploadedActivitySchema,
    },
    listActivityChanges: {
        method: "get",
        path: "/activities",
        summary: "List the own uploads and deletions after a change number, oldest first",
        query: z.object({ afterChangeNumber: z.coerce.number<number>().int().min(0).default(0) }),
        response: activityChangesSchema,
    },
    getActivity: {
        method: "get",
        path: "/activities/:id",
        summary: "Read the summary of an own activity",
        params: idParamsSchema,
        response: uploadedActivitySchema,
    },
    getActivityTrack: {
        method: "get",
        path: "/activities/:id/track",
        summary: "Download an own activity as it was uploaded",
        params: idParamsSchema,
        response: recordedActivitySchema,
    },
    deleteActivity: {
        method: "delete",
        path: "/activities/:id",
        summary: "Delete an own activity, revert what it earned, and refuse later uploads of its id",
        params: idParamsSchema,
        response: emptySchema,
    },
});
