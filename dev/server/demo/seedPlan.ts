import { DAY_MS } from "@lapwing/core";
import type { DemoWorld } from "./demoWorld";

const PLAN_AGE_MS = 8 * DAY_MS;

/** The plan is backdated, so that the activities which are seeded next complete its first sessions. */
export async function seedPlan({ backend, demoAthlete }: DemoWorld): Promise<void> {
    await demoAthlete.call("startTrainingPlan", { body: { code: "run10k" } });
    await backend.database
        .updateTable("trainingPlans")
        .set({ startedAt: new Date(backend.clock.now() - PLAN_AGE_MS) })
        .where("userId", "=", demoAthlete.id)
        .execute();
}
