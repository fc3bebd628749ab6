import type { ColumnType, Generated } from "kysely";
import type { PointColumn } from "../spatial";

export type ChallengesTables = {
    waySections: {
        osmWayId: number;
        sectionIndex: number;
        name: string | null;
        startNodeId: number;
        endNodeId: number;
        startPosition: PointColumn;
        polyline: string;
        lengthM: number;
        /** Multiplies the length in route searches. Above 1 for ways that athletes would rather avoid. */
        costFactor: number;
        bicycleDirection: "both" | "forward" | "backward" | "none";
    };
    challenges: {
        id: Generated<string>;
        userId: string;
        /** The Monday of its week in the athlete's time zone, as `yyyy-MM-dd`. */
        weekStartDate: string;
        sortIndex: number;
        startsAt: Date;
        expiresAt: Date;
        title: string;
        routePolyline: string;
        lengthM: number;
        osmWayIds: ColumnType<string[], number[], never>;
        startWayName: string | null;
        isLoop: boolean;
        isBicycleAllowed: boolean;
        xp: number;
        /** The activity that completed it. */
        activityId: string | null;
    };
};
