import type { ActivityType } from "@lapwing/core";
import type { Generated } from "kysely";
import type { PointColumn } from "../spatial";

export type SegmentsTables = {
    segments: {
        id: Generated<string>;
        creatorId: string;
        name: string;
        type: ActivityType;
        polyline: string;
        lengthM: number;
        startPosition: PointColumn;
        endPosition: PointColumn;
    };
    segmentEfforts: {
        /** Increases with each effort, which ranks the earlier of two equal times first. */
        id: Generated<number>;
        segmentId: string;
        userId: string;
        activityId: string;
        startedAt: Date;
        elapsedS: number;
    };
    segmentBests: { userId: string; segmentId: string; effortId: number; elapsedS: number };
};
