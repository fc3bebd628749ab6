import { z } from "zod";
import { athleteSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import {
    createPageSchema,
    createTextSchema,
    emptySchema,
    idParamsSchema,
    idSchema,
    pageQuerySchema,
} from "../api/schemas";
import { positionQuerySchema } from "../challenges/challenges.contracts";
import { activityTypeSchema } from "../track/activities.contracts";

export const MAX_SEGMENT_NAME_LENGTH = 60;

export const segmentFieldsSchema = z.object({ name: createTextSchema(1, MAX_SEGMENT_NAME_LENGTH) });

const newSegmentSchema = segmentFieldsSchema.extend({
    activityId: idSchema,
    startDistanceM: z.number().min(0),
    endDistanceM: z.number().min(0),
});
export type NewSegment = z.infer<typeof newSegmentSchema>;

const segmentTimeSchema = z.object({ athlete: athleteSchema, elapsedS: z.int() });

const segmentSchema = z.object({
    id: idSchema,
    name: z.string(),
    /** Only activities of this type set times on it. */
    type: activityTypeSchema,
    polyline: z.string(),
    lengthM: z.number(),
    holder: segmentTimeSchema.nullable(),
});
export type Segment = z.infer<typeof segmentSchema>;

const segmentDetailSchema = segmentSchema.extend({
    isOwn: z.boolean(),
    ownBest: z.object({ elapsedS: z.int(), rank: z.int() }).nullable(),
});
export type SegmentDetail = z.infer<typeof segmentDetailSchema>;

const segmentBoardEntrySchema = segmentTimeSchema.extend({ rank: z.int() });
export type SegmentBoardEntry = z.infer<typeof segmentBoardEntrySchema>;

/** The efforts of one activity on one segment. */
const activitySegmentSchema = z.object({
    segment: segmentSchema,
    /** The time of each lap, in order. */
    elapsedTimesS: z.array(z.int()),
    /** Whether one of them is the athlete's time on the board. */
    isPersonalBest: z.boolean(),
});
export type ActivitySegment = z.infer<typeof activitySegmentSchema>;

export const segmentsContracts = defineContracts({
    listNearbySegments: {
        method: "get",
        path: "/segments",
        summary: "List the segments that start nearest to a position",
        query: positionQuerySchema,
        response: z.array(segmentSchema),
    },
    createSegment: {
        method: "post",
        path: "/segments",
        summary: "Publish a stretch of an own activity as a segment. Idempotent for the same stretch",
        body: newSegmentSchema,
        response: z.object({ id: idSchema }),
    },
    getSegment: {
        method: "get",
        path: "/segments/:id",
        summary: "Read a segment with its holder and the own best time",
        params: idParamsSchema,
        response: segmentDetailSchema,
    },
    deleteSegment: {
        method: "delete",
        path: "/segments/:id",
        summary: "Delete a segment that the caller created, with its efforts",
        params: idParamsSchema,
        response: emptySchema,
    },
    listSegmentBoard: {
        method: "get",
        path: "/segments/:id/board",
        summary: "List each athlete's best time on a segment, fastest first",
        params: idParamsSchema,
        query: pageQuerySchema,
        response: createPageSchema(segmentBoardEntrySchema),
    },
    listActivitySegments: {
        method: "get",
        path: "/activities/:id/segments",
        summary: "List the segment efforts of an own activity",
        params: idParamsSchema,
        response: z.array(activitySegmentSchema),
    },
});
