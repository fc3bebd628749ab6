import { DAY_MS, decodePolyline, getDistanceM, getPathLengthM, getPeriod, HOUR_MS, wrapDegrees } from "@lapwing/core";
import { seedWays } from "@lapwing/dev/server/demo/seedWays";
import { uploadActivity } from "@lapwing/dev/server/testClient";
import { encodeOsmPbf } from "@lapwing/dev/server/ways/encodeOsmPbf";
import { importExtract } from "@lapwing/dev/server/ways/importExtract";
import { TOWN_CENTER } from "@lapwing/dev/shared/demoTown";
import { test as backendTest } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";

/** The demo town on the Thursday of next week. */
const test = backendTest.extend({
    week: [
        async ({ backend, ana }, provide) => {
            const week = getPeriod("week", Date.now() + 7 * DAY_MS, ana.timeZone);
            backend.clock.setTime(week.startTimeMs + 3.5 * DAY_MS);
            await seedWays({ backend });
            await provide(week);
        },
        { auto: true },
    ],
});

const listChallenges = (athlete, query = TOWN_CENTER) => athlete.call("listChallenges", { query });
const listStatuses = async (athlete) => (await listChallenges(athlete)).map(({ status }) => status);

test("an athlete gets five named routes of varied length, once a week", async ({ ana, ben, week }) => {
    expect(await listChallenges(ana, {})).toEqual([]);
    const [challenges, ...concurrentLists] = await Promise.all([1, 2, 3].map(() => listChallenges(ana)));
    expect(concurrentLists).toEqual([challenges, challenges]);
    expect(await listChallenges(ana, { lat: 51.35, lng: 12.39 })).toEqual(challenges);

    expect(new Set(challenges.map(({ title }) => title)).size).toBe(5);
    expect(challenges[0].lengthM).toSatisfy((lengthM) => lengthM >= 1000 && lengthM < 2500);
    expect(challenges[4].lengthM).toSatisfy((lengthM) => lengthM > 9000 && lengthM <= 15_000);
    expect(challenges[4].isBicycleAllowed).toBe(true);
    for (const { routePolyline, ...challenge } of challenges) {
        const path = decodePolyline(routePolyline);
        expect(getDistanceM(TOWN_CENTER, path[0])).toBeLessThan(5000);
        expect(challenge).toMatchObject({
            title: expect.stringMatching(/^\w+ (Avenue|Road|Street|Lane|Walk|Path) loop$/),
            lengthM: expect.closeTo(getPathLengthM(path)),
            status: "open",
            expiresAtMs: week.endTimeMs,
        });
    }
    const polylines = [...challenges, ...(await listChallenges(ben))].map(({ routePolyline }) => routePolyline);
    expect(new Set(polylines).size).toBeGreaterThan(5);
});

test("without ways within 5 km the list is empty, and is generated once there are some", async ({ ana }) => {
    expect(await listChallenges(ana, { lat: 51.43, lng: 12.372 })).toEqual([]);
    expect(await listChallenges(ana, { lat: 90, lng: 180 })).toEqual([]);
    expect(await listChallenges(ana, { lat: 51.42, lng: 12.372 })).toHaveLength(5);
});

test("a single unnamed road across longitude 180 gives distinct one-way routes", async ({ ana, backend }) => {
    const nodes = Array.from({ length: 300 }, (_, id) => ({
        type: "node",
        id,
        lat: -16.8,
        lon: wrapDegrees(179.99 + id / 1000),
    }));
    const ways = [{ type: "way", id: 1, refs: nodes.map(({ id }) => id), tags: { highway: "footway" } }];
    await importExtract(backend.database, encodeOsmPbf({ nodes, ways }));
    const challenges = await listChallenges(ana, { lat: -16.8, lng: 179.999 });
    expect(new Set(challenges.map(({ title }) => title)).size).toBe(challenges.length);
    expect(challenges.at(-1)).toMatchObject({ isLoop: false, isBicycleAllowed: false, startWayName: null });
    expect(challenges.at(-1).lengthM).toBeGreaterThan(7000);
});

test("following a route completes it, and deleting the activity reopens it", async ({ ana, ben, week }) => {
    const [{ routePolyline }] = await listChallenges(ana);
    const path = decodePolyline(routePolyline);
    await uploadActivity(ben, { path, startTimeMs: week.startTimeMs });
    await uploadActivity(ana, { path, startTimeMs: week.startTimeMs - HOUR_MS });
    await uploadActivity(ana, { path: path.toReversed(), startTimeMs: week.startTimeMs });
    expect(await listStatuses(ana)).not.toContain("done");

    const { id } = await uploadActivity(ana, { path, startTimeMs: week.startTimeMs + HOUR_MS });
    await uploadActivity(ana, { path, startTimeMs: week.startTimeMs + 2 * HOUR_MS });
    expect(await listStatuses(ana)).toEqual(["done", "open", "open", "open", "open"]);
    expect((await listChallenges(ana))[0].activityId).toBe(id);

    await ana.call("deleteActivity", { params: { id } });
    expect(await listStatuses(ana)).toEqual(["open", "open", "open", "open", "open"]);
});

test("after the week's end, only an activity that was recorded in time completes", async ({ ana, backend, week }) => {
    const [first, second] = await listChallenges(ana);
    backend.clock.setTime(week.endTimeMs + DAY_MS);
    expect(await listChallenges(ana, {})).toEqual([]);
    await uploadActivity(ana, { path: decodePolyline(first.routePolyline), startTimeMs: week.endTimeMs - HOUR_MS });
    await uploadActivity(ana, { path: decodePolyline(second.routePolyline), startTimeMs: week.endTimeMs });

    const completed = backend.database.selectFrom("challenges").select("id").where("activityId", "is not", null);
    expect(await completed.execute()).toEqual([{ id: first.id }]);
    expect(await listStatuses(ana)).toEqual(["open", "open", "open", "open", "open"]);
});
