import { getPathLengthM } from "@lapwing/core";
import { sql } from "kysely";
import { DEMO_ROUTES } from "../../shared/demoTown";
import type { DemoWorld } from "./demoWorld";

/** Each runs between two corners of a demo route. */
const DEMO_SEGMENTS = [
    { name: "Park Path zigzag", route: DEMO_ROUTES.park, startIndex: 1, endIndex: 4 },
    { name: "Willow Street dash", route: DEMO_ROUTES.park, startIndex: 4, endIndex: 5 },
    { name: "Abbey to the College", route: DEMO_ROUTES.oldTown, startIndex: 2, endIndex: 5 },
    { name: "Linden Avenue straight", route: DEMO_ROUTES.oldTown, startIndex: 6, endIndex: 7 },
    { name: "Vineyard time trial", route: DEMO_ROUTES.ringRoad, startIndex: 2, endIndex: 5 },
];

export async function seedSegments({ backend, demoAthlete, otherAthletes }: DemoWorld): Promise<void> {
    for (const { name, route, startIndex, endIndex } of DEMO_SEGMENTS) {
        const getCornerDistanceM = (index: number): number => getPathLengthM(route.path.slice(0, index + 1));
        // The demo routes differ in length, so the length identifies an activity along one.
        const { id: activityId, userId } = await backend.database
            .selectFrom("activities")
            .select(["id", "userId"])
            .orderBy(sql`abs((stats ->> 'distanceM')::float - ${getPathLengthM(route.path)})`)
            .executeTakeFirstOrThrow();
        const creator = otherAthletes.find(({ id }) => id === userId) ?? demoAthlete;
        await creator.call("createSegment", {
            body: {
                name,
                activityId,
                startDistanceM: getCornerDistanceM(startIndex),
                endDistanceM: getCornerDistanceM(endIndex),
            },
        });
    }
}
