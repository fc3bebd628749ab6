import { computeActivityStats, DAY_MS, HOUR_MS, MINUTE_MS, quantizePoints } from "@lapwing/core";
import { buildUpload, uploadActivity } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { generateTrack } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";

const startTimeMs = Date.now() - DAY_MS;
const points = quantizePoints(generateTrack({ path: DEMO_ROUTES.park.path, speedMps: 3, startTimeMs }));

test("the server computes the phone's statistics and returns the track unchanged", async ({ ana }) => {
    const upload = buildUpload(points);
    const activity = await ana.call("createActivity", { body: upload });
    expect(activity.stats).toEqual(computeActivityStats({ type: "run", points, pauses: [] }));
    expect(await ana.call("getActivityTrack", { params: { id: upload.id } })).toEqual(upload);
});

test("concurrent uploads of one id store one activity", async ({ ana, backend }) => {
    const body = buildUpload(points);
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => ana.call("createActivity", { body })));
    expect(others).toEqual([first, first]);
    expect(await backend.database.selectFrom("activities").select("unrankedReason").execute()).toEqual([
        { unrankedReason: null },
    ]);
});

test("an activity that is too fast or overlaps another is saved unranked", async ({ ana }) => {
    expect((await uploadActivity(ana, { startTimeMs, speedMps: 8 })).unrankedReason).toBe("tooFast");
    expect((await uploadActivity(ana, { startTimeMs })).unrankedReason).toBeNull();
    expect((await uploadActivity(ana, { startTimeMs: startTimeMs - MINUTE_MS })).unrankedReason).toBe("overlap");
    expect(
        (await uploadActivity(ana, { startTimeMs: startTimeMs + HOUR_MS, type: "ride", speedMps: 8 })).unrankedReason,
    ).toBeNull();
});
