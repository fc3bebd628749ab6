import type { ActivityStats, ActivityType, Pause, UploadedActivity } from "@lapwing/core";
import type { Generated, JSONColumnType } from "kysely";

export type ActivitiesTables = {
    activities: {
        id: string;
        userId: string;
        type: ActivityType;
        startedAt: Date;
        endedAt: Date;
        timeZone: string;
        stats: JSONColumnType<ActivityStats>;
        thumbnailPolylines: string[];
        unrankedReason: UploadedActivity["unrankedReason"];
        changeNumber: Generated<number>;
    };
    activityTombstones: { userId: string; id: string; month: string | null; changeNumber: Generated<number> };
    activityTracks: {
        activityId: string;
        encodedPoints: string;
        pauses: JSONColumnType<Pause[]>;
        isAutoPauseEnabled: boolean;
    };
};
