import { DAY_MS, HOUR_MS, offsetPosition, PAGE_SIZE } from "@lapwing/core";
import { buildUpload, signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES, TOWN_CENTER } from "@lapwing/dev/shared/demoTown";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";

const STRETCH = { name: "Mill Lane", startDistanceM: 100, endDistanceM: 700 };
let nextStartTimeMs = Date.now() - 30 * DAY_MS;

function uploadRun(athlete, options) {
    return uploadActivity(athlete, { startTimeMs: (nextStartTimeMs += HOUR_MS), ...options });
}

async function createSegment(athlete, options, stretch) {
    const { id: activityId } = await uploadRun(athlete, options);
    const { id } = await athlete.call("createSegment", { body: { ...STRETCH, ...stretch, activityId } });
    return { id, activityId };
}

async function listBoard(athlete, id) {
    const { items } = await athlete.call("listSegmentBoard", { params: { id }, query: {} });
    return items.map((entry) => `${entry.rank} ${entry.athlete.displayName} ${entry.elapsedS}`);
}

test("a new segment is public, and has every lap of its source activity", async ({ ana, ben }) => {
    const { path } = DEMO_ROUTES.block;
    const { id, activityId } = await createSegment(ana, { path: [...path, ...path] });
    expect(await ana.call("createSegment", { body: { ...STRETCH, activityId } })).toEqual({ id });

    const [segment, ...otherSegments] = await ben.call("listNearbySegments", { query: TOWN_CENTER });
    expect(otherSegments).toEqual([]);
    expect(segment).toMatchObject({ id, name: "Mill Lane", type: "run", lengthM: expect.closeTo(600) });
    expect(segment.holder).toEqual({ athlete: { id: ana.id, displayName: "Ana", avatarKey: null }, elapsedS: 200 });
    expect(await ana.call("listActivitySegments", { params: { id: activityId } })).toEqual([
        { segment, elapsedTimesS: [200, 200], isPersonalBest: true },
    ]);
    expect((await ben.send("listActivitySegments", { params: { id: activityId } })).status).toBe(404);
    expect(await ben.call("listNearbySegments", { query: { lat: 52, lng: 12.372 } })).toEqual([]);
});

test("a segment needs a name and a valid stretch of an own, ranked activity", async ({ ana, ben }) => {
    const { id: activityId } = await uploadRun(ana);
    const getStatus = async (athlete, changes) =>
        (await athlete.send("createSegment", { body: { ...STRETCH, activityId, ...changes } })).status;
    expect(await getStatus(ben)).toBe(404);
    expect(await getStatus(ana, { name: "  " })).toBe(400);
    expect(await getStatus(ana, { endDistanceM: 250 })).toBe(422);
    expect(await getStatus(ana, { startDistanceM: 5000, endDistanceM: 6000 })).toBe(422);
    expect(await getStatus(ana, { activityId: (await uploadRun(ana, { speedMps: 9 })).id })).toBe(422);
    expect(await ana.call("listNearbySegments", { query: TOWN_CENTER })).toEqual([]);
});

test("the board has each athlete's best, and only a faster time takes the segment", async ({ ana, ben, backend }) => {
    const { id } = await createSegment(ana);
    await uploadRun(ben, { speedMps: 2.5 });
    await uploadRun(ben, { speedMps: 3 });
    await uploadRun(ben, { speedMps: 6, type: "ride" });
    await uploadRun(ben, { speedMps: 5, path: DEMO_ROUTES.block.path.toReversed() });
    expect(await listBoard(ben, id)).toEqual(["1 Ana 200", "2 Ben 200"]);
    expect((await ben.call("getSegment", { params: { id } })).ownBest).toEqual({ elapsedS: 200, rank: 2 });

    await uploadRun(ben, { speedMps: 4 });
    const fastest = await uploadRun(ben, { speedMps: 5 });
    expect(await listBoard(ben, id)).toEqual(["1 Ben 120", "2 Ana 200"]);
    expect(await backend.database.selectFrom("pushMessages").select("userId").execute()).toEqual([{ userId: ana.id }]);

    await ben.call("deleteActivity", { params: { id: fastest.id } });
    expect(await listBoard(ben, id)).toEqual(["1 Ben 150", "2 Ana 200"]);
    await backend.database.updateTable("users").set({ deletedAt: new Date() }).where("id", "=", ben.id).execute();
    expect(await listBoard(ana, id)).toEqual(["1 Ana 200"]);
    expect(await ana.call("getSegment", { params: { id } })).toMatchObject({
        holder: { athlete: { id: ana.id } },
        ownBest: { rank: 1 },
    });
});

test("concurrent uploads tell the former holder once, and the board pages on", async ({ ana, backend }) => {
    const { id } = await createSegment(ana);
    const rivals = await Promise.all(
        Array.from({ length: PAGE_SIZE }, (_, index) => signInAthlete(backend, `Rival ${index}`)),
    );
    await Promise.all(rivals.map((rival) => uploadRun(rival, { speedMps: 4 })));
    expect(await backend.database.selectFrom("pushMessages").select("userId").execute()).toEqual([{ userId: ana.id }]);

    const { nextCursor: cursor } = await ana.call("listSegmentBoard", { params: { id }, query: {} });
    expect(await ana.call("listSegmentBoard", { params: { id }, query: { cursor } })).toMatchObject({
        items: [{ rank: PAGE_SIZE + 1, athlete: { id: ana.id } }],
        nextCursor: null,
    });
});

test("a block hides where an athlete runs from the blocked one", async ({ ana, ben }) => {
    const { id } = await createSegment(ana);
    await ana.call("blockAthlete", { params: { id: ben.id } });
    expect(await listBoard(ben, id)).toEqual([]);
    expect(await ben.call("listNearbySegments", { query: TOWN_CENTER })).toMatchObject([{ holder: null }]);
    expect(await listBoard(ana, id)).toEqual(["1 Ana 200"]);
});

test("a segment outlives its source activity", async ({ ana }) => {
    const { id, activityId } = await createSegment(ana);
    await ana.call("deleteActivity", { params: { id: activityId } });
    expect(await ana.call("getSegment", { params: { id } })).toMatchObject({ holder: null, ownBest: null });
});

test("a part of a run that was covered at a vehicle's speed sets no time", async ({ ana, ben }) => {
    const path = buildStraightPath(2000);
    const { id } = await createSegment(ana, { path }, { endDistanceM: 1900 });
    const fastPoints = generateTrack({ path, speedMps: 12, startTimeMs: nextStartTimeMs });
    const startTimeMs = fastPoints.at(-1).t + 1000;
    const slowPoints = generateTrack({ path: buildStraightPath(2000, path[1]), speedMps: 3, startTimeMs });
    const activity = await ben.call("createActivity", { body: buildUpload([...fastPoints, ...slowPoints]) });
    expect(activity.unrankedReason).toBeNull();
    expect(await listBoard(ben, id)).toEqual(["1 Ana 600"]);
});

test("a segment across longitude 180 is listed and matched", async ({ ana, ben }) => {
    const start = { lat: -16.8, lng: 179.997 };
    const path = [start, offsetPosition(start, { x: 900, y: 0 })];
    const { id } = await createSegment(ana, { path });
    await uploadRun(ben, { path, speedMps: 4 });
    expect(await ben.call("listNearbySegments", { query: path[1] })).toMatchObject([{ id, holder: { elapsedS: 150 } }]);
});
