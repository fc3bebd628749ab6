import { DAY_MS, getPeriod, hashToFraction, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { DEMO_ROUTES } from "../../shared/demoTown";
import { generateTrack } from "../../shared/generateTrack";
import { buildUpload, type TestAthlete } from "../testClient";
import type { DemoWorld } from "./demoWorld";

const ROUTE_CYCLE = [DEMO_ROUTES.park, DEMO_ROUTES.oldTown, DEMO_ROUTES.ringRoad];
const BASE_SPEED_MPS = { run: 2.9, ride: 6.8 };
const STEPS_PER_SECOND = 2.8;

async function uploadDemoActivity(
    { backend }: DemoWorld,
    athlete: TestAthlete,
    athleteIndex: number,
    ageDays: number,
): Promise<void> {
    const variation = (ageDays * 7 + athleteIndex * 13) % 10;
    const { type, path } = ROUTE_CYCLE[(ageDays + athleteIndex) % ROUTE_CYCLE.length] ?? DEMO_ROUTES.park;
    const dayStartMs = getPeriod("day", backend.clock.now() - ageDays * DAY_MS, athlete.timeZone).startTimeMs;
    const startTimeMs = dayStartMs + (variation < 6 ? 7 : 18) * HOUR_MS + variation * 4 * MINUTE_MS;
    const steadyPoints = generateTrack({
        path,
        startTimeMs,
        speedMps: BASE_SPEED_MPS[type] * (1 + hashToFraction(`${athleteIndex} ${ageDays}`) / 4),
        intervalS: 2,
    });
    const points = steadyPoints.map((point, index) => {
        // Shifting the times makes the pace vary along the route.
        const t = point.t + Math.round(12 * SECOND_MS * Math.sin(index / (70 + 5 * variation)));
        return {
            ...point,
            t,
            speedMps: null,
            steps: type === "run" ? ((t - startTimeMs) / SECOND_MS) * STEPS_PER_SECOND : null,
        };
    });
    await athlete.call("createActivity", { body: buildUpload(points, { type }) });
}

/** Uploads an activity on every second day from `maxAgeDays` to `minAgeDays` ago, for each athlete. */
export async function seedActivities(world: DemoWorld, maxAgeDays: number, minAgeDays: number): Promise<void> {
    const athletes = [world.demoAthlete, ...world.otherAthletes];
    for (let ageDays = maxAgeDays; ageDays >= minAgeDays; ageDays--) {
        for (const [index, athlete] of athletes.entries()) {
            if ((ageDays + index) % 2 === 1) await uploadDemoActivity(world, athlete, index, ageDays);
        }
    }
}
