import {
    computeActivityStats,
    DAY_MS,
    getActivityMonth,
    HOUR_MS,
    MAX_POINT_COUNT,
    MINUTE_MS,
    quantizePoints,
} from "@lapwing/core";
import { buildUpload, uploadActivity } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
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

test("200,000 points are accepted, and one more is refused", async ({ ana }) => {
    const path = buildStraightPath(4 * MAX_POINT_COUNT);
    const longTrack = generateTrack({ path, speedMps: 3, startTimeMs: startTimeMs - 3 * DAY_MS });
    const { stats } = await ana.call("createActivity", { body: buildUpload(longTrack.slice(0, MAX_POINT_COUNT)) });
    expect(stats.movingSeconds).toBe(MAX_POINT_COUNT - 1);
    expect(
        await ana.send("createActivity", { body: buildUpload(longTrack.slice(0, MAX_POINT_COUNT + 1)) }),
    ).toMatchObject({
        status: 413,
        body: { error: { message: expect.stringContaining("200,000") } },
    });
});

test("an oversized or malformed upload is refused with its reason", async ({ ana }) => {
    for (const [changes, status, code] of [
        [{ encodedPoints: "A".repeat(5_100_000) }, 413, "too_large"],
        [{ encodedPoints: "not a track" }, 400, "malformed_track"],
        [{ type: "swim" }, 400, "invalid_input"],
        [{ endedAtMs: startTimeMs }, 422, "invalid_times"],
        [{ endedAtMs: startTimeMs + 3 * DAY_MS }, 422, "invalid_times"],
    ] as const) {
        const response = await ana.send("createActivity", { body: { ...buildUpload(points), ...changes } });
        expect(response).toMatchObject({ status, body: { error: { code } } });
    }
});

test("an upload that arrives after the deletion does not bring the activity back", async ({ ana }) => {
    const [repeatedUpload, overtakenUpload] = [buildUpload(points), buildUpload(points)];
    await ana.call("createActivity", { body: repeatedUpload });
    for (const body of [repeatedUpload, overtakenUpload]) {
        await ana.send("deleteActivity", { params: { id: body.id } });
        expect((await ana.send("createActivity", { body })).status).toBe(410);
    }
    expect((await ana.call("listActivityChanges", { query: {} })).activities).toEqual([]);
});

test("another athlete can neither read, replace nor delete an activity", async ({ ana, ben }) => {
    const body = buildUpload(points);
    const activity = await ana.call("createActivity", { body });
    for (const routeName of ["getActivity", "getActivityTrack", "deleteActivity"] as const) {
        expect((await ben.send(routeName, { params: { id: body.id } })).status).toBe(404);
    }
    expect((await ben.send("createActivity", { body })).status).toBe(410);
    expect(await ben.call("listActivityChanges", { query: {} })).toMatchObject({ activities: [], deletions: [] });
    expect(await ana.call("createActivity", { body })).toEqual(activity);
});

test("the change list holds only what happened after the given number", async ({ ana }) => {
    const deleted = await uploadActivity(ana, { startTimeMs });
    await uploadActivity(ana, { startTimeMs: startTimeMs + HOUR_MS });
    const { activities, lastChangeNumber } = await ana.call("listActivityChanges", { query: {} });
    expect(activities).toHaveLength(2);

    await ana.call("deleteActivity", { params: { id: deleted.id } });
    const added = await uploadActivity(ana, { startTimeMs: startTimeMs - DAY_MS });
    expect(await ana.call("listActivityChanges", { query: { afterChangeNumber: lastChangeNumber } })).toMatchObject({
        activities: [{ id: added.id }],
        deletions: [{ id: deleted.id, month: getActivityMonth(deleted) }],
        hasMore: false,
    });
});
