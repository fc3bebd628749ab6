import { DAY_MS, HOUR_MS, sumXp } from "@lapwing/core";
import { buildUpload, signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import fc from "fast-check";
import { describe, expect } from "vitest";

/** Day 0 is a Monday, and day 3 is the first of a month. */
const getDayTimeMs = (dayIndex, hour = 8) => Date.parse("2026-09-28T00:00+02:00") + dayIndex * DAY_MS + hour * HOUR_MS;
const getProgress = (athlete) => athlete.call("getProgress", {});
const getRewards = (athlete, { id }) => athlete.call("getActivityRewards", { params: { id } });
const deleteActivity = (athlete, { id }) => athlete.call("deleteActivity", { params: { id } });
const listBadgeCodes = async (athlete) => (await getProgress(athlete)).badges.map(({ code }) => code).sort();

async function uploadDays(athlete, dayIndexes, distanceM = 1000) {
    const activities = [];
    for (const index of dayIndexes) activities.push(await uploadDistance(athlete, getDayTimeMs(index), distanceM));
    return activities;
}

test.beforeEach(({ backend }) => backend.clock.setTime(getDayTimeMs(4, 20)));

describe("XP", () => {
    test("an activity earns 10 XP per km and its quests, and its deletion reverts all of it", async ({ ana, ben }) => {
        const initialProgress = await getProgress(ana);
        const activity = await uploadDistance(ana, getDayTimeMs(4), 7000);
        expect(await getRewards(ana, activity)).toEqual({
            unrankedReason: null,
            entries: [
                { source: "distance", xp: 70 },
                { source: "quest", code: "dailyCount", xp: 10 },
                { source: "quest", code: "dailyDistance", xp: 25 },
            ],
            badgeCodes: ["firstActivity", "run5k"],
            powerUps: [{ kind: "doubleXp", level: 2 }],
            planSession: null,
        });
        expect(await getProgress(ana)).toMatchObject({
            xp: 105,
            level: 2,
            streak: { dayCount: 1, state: "doneToday" },
        });
        expect((await ben.send("getActivityRewards", { params: { id: activity.id } })).status).toBe(404);

        await deleteActivity(ana, activity);
        expect(await getProgress(ana)).toEqual(initialProgress);
    });

    test("concurrent and repeated uploads award once", async ({ ana }) => {
        const uploads = [8, 10, 12].map((hour) =>
            buildUpload(
                generateTrack({ path: buildStraightPath(2000), speedMps: 4, startTimeMs: getDayTimeMs(4, hour) }),
            ),
        );
        await Promise.all([...uploads, ...uploads].map((body) => ana.call("createActivity", { body })));
        expect(await getProgress(ana)).toMatchObject({
            xp: 60 + 10 + 25 + 50,
            powerUpCounts: { doubleXp: 1, streakShield: 1 },
        });
    });

    test("an activity that is too fast, overlaps another or is under 50 m earns nothing", async ({ ana }) => {
        await uploadDays(ana, [4]);
        const expectedProgress = await getProgress(ana);
        for (const [activity, unrankedReason] of [
            [await uploadActivity(ana, { startTimeMs: getDayTimeMs(3), speedMps: 9 }), "tooFast"],
            [await uploadDistance(ana, getDayTimeMs(4), 2000), "overlap"],
            [await uploadDistance(ana, getDayTimeMs(3, 12), 40), null],
        ]) {
            expect(await getRewards(ana, activity)).toMatchObject({ unrankedReason, entries: [] });
            expect(await getProgress(ana)).toEqual(expectedProgress);
            await deleteActivity(ana, activity);
        }
        expect(await getProgress(ana)).toEqual(expectedProgress);
    });

    test("the result depends only on the remaining activities, not on upload order or deletions", async ({
        backend,
    }) => {
        backend.clock.setTime(getDayTimeMs(9));
        const uploadArbitrary = fc.record({
            startTimeMs: fc.nat(26).map((index) => getDayTimeMs(0, index * 8)),
            distanceM: fc.constantFrom(1000, 3000, 13_000),
            isDeleted: fc.boolean(),
        });
        const uploadsArbitrary = fc.uniqueArray(uploadArbitrary, {
            selector: ({ startTimeMs }) => startTimeMs,
            minLength: 6,
            maxLength: 10,
        });
        async function replayUploads(uploads) {
            const athlete = await signInAthlete(backend, crypto.randomUUID());
            const deletedActivities = [];
            for (const { startTimeMs, distanceM, isDeleted } of uploads) {
                const activity = await uploadDistance(athlete, startTimeMs, distanceM, "ride");
                if (isDeleted) deletedActivities.push(activity);
            }
            for (const activity of deletedActivities) await deleteActivity(athlete, activity);
            const selectOwnRows = (table) => backend.database.selectFrom(table).where("userId", "=", athlete.id);
            return Promise.all(
                [
                    selectOwnRows("xpLedger").select(["startedAt", "entries"]),
                    selectOwnRows("xpTotals").select(["period", "startDate", "xp"]).where("xp", "<>", 0),
                    selectOwnRows("powerUps").select("source").where("isRevoked", "=", false),
                ].map(async (query) => new Set(await query.execute())),
            );
        }
        await fc.assert(
            fc.asyncProperty(uploadsArbitrary, async (uploads) => {
                const keptUploads = uploads.filter(({ isDeleted }) => !isDeleted);
                keptUploads.sort((a, b) => a.startTimeMs - b.startTimeMs);
                expect(await replayUploads(uploads)).toEqual(await replayUploads(keptUploads));
            }),
            { numRuns: 8 },
        );
    });
});

test("quests count the current local day and week", async ({ ana, backend }) => {
    const listQuestProgress = async () => (await ana.call("listQuests", {})).map(({ progress }) => progress);
    await uploadDays(ana, [-1, 0, 4], 2000);
    expect(await listQuestProgress()).toEqual([1, 2000, 2, 4000, 0]);
    backend.clock.setTime(getDayTimeMs(5, 0));
    expect(await listQuestProgress()).toEqual([0, 0, 2, 4000, 0]);
    backend.clock.setTime(getDayTimeMs(7, 0));
    expect(await listQuestProgress()).toEqual([0, 0, 0, 0, 0]);
});

test("a badge stays until the last activity that meets its condition is deleted", async ({ ana }) => {
    const [firstRun, secondRun] = await uploadDays(ana, [0, 1], 5000);
    await uploadDistance(ana, getDayTimeMs(2), 10_000, "ride");
    await deleteActivity(ana, firstRun);
    expect(await listBadgeCodes(ana)).toEqual(["firstActivity", "run5k"]);
    await deleteActivity(ana, secondRun);
    expect(await listBadgeCodes(ana)).toEqual(["firstActivity"]);
});

describe("double XP", () => {
    test("it applies by an activity's start, whenever the upload arrives", async ({ ana, backend }) => {
        expect((await ana.send("activateDoubleXp", {})).body.error.code).toBe("no_power_up");
        await uploadDistance(ana, getDayTimeMs(-7), 25_000, "ride");
        await Promise.all([1, 2].map(() => ana.call("activateDoubleXp", {})));
        const { doubleXpExpiresAtMs, powerUpCounts } = await getProgress(ana);
        expect(powerUpCounts.doubleXp).toBe(1);

        backend.clock.advanceTime(3 * DAY_MS);
        expect((await getProgress(ana)).doubleXpExpiresAtMs).toBeNull();
        for (const [offsetMs, expectedXp] of [
            [-DAY_MS - 1, 20],
            [-DAY_MS, 40],
            [-1, 40],
            [0, 20],
        ]) {
            const activity = await uploadDistance(ana, doubleXpExpiresAtMs + offsetMs, 1000);
            expect(sumXp((await getRewards(ana, activity)).entries)).toBe(expectedXp);
            await deleteActivity(ana, activity);
        }
    });

    test("deleting its source ends it, and a new upload does not grant it again", async ({ ana, backend }) => {
        const activity = await uploadDistance(ana, getDayTimeMs(4), 7000);
        await ana.call("activateDoubleXp", {});
        await deleteActivity(ana, activity);
        expect((await getProgress(ana)).doubleXpExpiresAtMs).toBeNull();

        backend.clock.advanceTime(2 * DAY_MS);
        await uploadDistance(ana, getDayTimeMs(4), 7000);
        expect(await getProgress(ana)).toMatchObject({ level: 2, powerUpCounts: { doubleXp: 0 } });
    });
});

describe("streak", () => {
    async function expectStreak(athlete, dayCount, state, streakShield) {
        expect(await getProgress(athlete)).toMatchObject({
            streak: { dayCount, state },
            powerUpCounts: { streakShield },
        });
    }

    test("it ends after a missed day without a shield", async ({ ana, backend }) => {
        await uploadDays(ana, [2, 3]);
        await expectStreak(ana, 2, "dueToday", 0);
        backend.clock.setTime(getDayTimeMs(5, 0));
        await expectStreak(ana, 0, "none", 0);
        // This activity earns a shield, which is too late for the day before it.
        await uploadDays(ana, [5]);
        await expectStreak(ana, 1, "doneToday", 1);
    });

    test("a shield covers one missed day, and is kept when two are missed", async ({ ana, backend }) => {
        await uploadDays(ana, [0, 1, 2]);
        await expectStreak(ana, 4, "shielded", 1);
        const [activity] = await uploadDays(ana, [4]);
        await expectStreak(ana, 5, "doneToday", 0);

        await deleteActivity(ana, activity);
        backend.clock.setTime(getDayTimeMs(5, 20));
        await expectStreak(ana, 0, "none", 1);
        await uploadDays(ana, [5]);
        await expectStreak(ana, 1, "doneToday", 1);
    });

    test("uploads in reverse order spend the shield, and a late one for its day refunds it", async ({ ana }) => {
        await uploadDays(ana, [4, 2, 1, 0]);
        await expectStreak(ana, 5, "doneToday", 0);
        await uploadDays(ana, [3]);
        await expectStreak(ana, 5, "doneToday", 1);
    });

    test("deleting the only activity of a day splits the streak and locks its badge", async ({ ana }) => {
        const [mondayActivity] = await uploadDays(ana, [0, 3, -2, 4, 1, -1, 2]);
        await expectStreak(ana, 7, "doneToday", 1);
        expect(await listBadgeCodes(ana)).toContain("weekStreak");
        await deleteActivity(ana, mondayActivity);
        await expectStreak(ana, 4, "doneToday", 1);
        expect(await listBadgeCodes(ana)).not.toContain("weekStreak");
    });
});
