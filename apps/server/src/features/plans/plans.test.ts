import { DAY_MS, HOUR_MS } from "@lapwing/core";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";

const getPlan = async (athlete) => (await athlete.call("getTrainingPlan", {})).plan;
const startPlan = (athlete, code) => athlete.call("startTrainingPlan", { body: { code } });

test("only a later activity of the right type and distance completes a session", async ({ ana, backend }) => {
    await startPlan(ana, "run10k");
    const startTimeMs = backend.clock.now();
    backend.clock.advanceTime(DAY_MS);
    await uploadDistance(ana, startTimeMs - 2 * HOUR_MS, 4000);
    await uploadDistance(ana, startTimeMs + HOUR_MS, 4000, "ride");
    await uploadDistance(ana, startTimeMs + 2 * HOUR_MS, 2500);
    expect(await getPlan(ana)).toEqual({ code: "run10k", doneSessionIndexes: [] });

    const { id } = await uploadDistance(ana, startTimeMs + 3 * HOUR_MS, 4000);
    expect((await getPlan(ana)).doneSessionIndexes).toEqual([1]);
    expect((await ana.call("getActivityRewards", { params: { id } })).planSession).toEqual({
        code: "run10k",
        index: 1,
    });
    await ana.call("deleteActivity", { params: { id } });
    expect((await getPlan(ana)).doneSessionIndexes).toEqual([]);
});

test("starting the same plan keeps its sessions, and another plan replaces it", async ({ ana, ben, backend }) => {
    await startPlan(ana, "first5k");
    await uploadDistance(ana, backend.clock.now(), 1000);
    await startPlan(ana, "first5k");
    await ben.call("leaveTrainingPlan", {});
    expect(await getPlan(ana)).toEqual({ code: "first5k", doneSessionIndexes: [0] });
    await startPlan(ana, "ride50k");
    expect(await getPlan(ana)).toEqual({ code: "ride50k", doneSessionIndexes: [] });
    await ana.call("leaveTrainingPlan", {});
    expect(await getPlan(ana)).toBeNull();
});
