import { createSeededRandom, DAY_MS, HOUR_MS, MINUTE_MS, XP_LEADERBOARD_SIZE } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";
import { findOrCreateUser } from "../profile/users.repository";
import { ALL_TIME_START_DATE } from "../progress/ledger.repository";

const getBoard = (viewer, period, scope = "all") => viewer.call("getLeaderboard", { query: { period, scope } });
const formatEntry = ({ rank, athlete, xp }) => `${rank} ${athlete.displayName} ${xp}`;
const listEntries = async (...boardArguments) => (await getBoard(...boardArguments)).entries.map(formatEntry);

test.for([
    ["week", "Pacific/Kiritimati", "2026-06-08T00:00+14:00"],
    ["week", "Asia/Kathmandu", "2026-06-08T00:00+05:45"],
    ["week", "America/Los_Angeles", "2026-06-08T00:00-07:00"],
    // The first Mondays after daylight saving time starts and ends.
    ["week", "Europe/Berlin", "2026-03-30T00:00+02:00"],
    ["week", "America/New_York", "2026-11-02T00:00-05:00"],
    ["month", "Pacific/Auckland", "2027-01-01T00:00+13:00"],
    ["month", "Pacific/Honolulu", "2027-01-01T00:00-10:00"],
])("a %s in %s starts at %s", async ([period, timeZone, boundary], { backend }) => {
    const boundaryMs = Date.parse(boundary);
    backend.clock.setTime(boundaryMs - 10 * MINUTE_MS);
    const [early, late] = await Promise.all(
        ["Early", "Late"].map((name) => signInAthlete(backend, name, { timeZone })),
    );
    await uploadDistance(early, boundaryMs - 1000, 2000);
    await uploadDistance(late, boundaryMs, 1000);
    expect(await listEntries(early, period)).toEqual(["1 Early 30"]);
    backend.clock.setTime(boundaryMs);
    expect(await listEntries(early, period)).toEqual(["1 Late 20"]);
    expect(await listEntries(early, "allTime")).toEqual(["1 Early 30", "2 Late 20"]);
});

test("the week of New Year spans both years", async ({ backend }) => {
    backend.clock.setTime(Date.parse("2027-01-02T12:00Z"));
    const ana = await signInAthlete(backend, "Ana");
    await uploadDistance(ana, "2026-12-31T12:00Z", 1000);
    await uploadDistance(ana, "2027-01-01T12:00Z", 2000);
    expect([await listEntries(ana, "week"), await listEntries(ana, "month")]).toEqual([["1 Ana 50"], ["1 Ana 30"]]);
});

test("one instant lies in different weeks for athletes in different time zones", async ({ backend }) => {
    const timeMs = Date.parse("2026-06-07T20:00Z");
    backend.clock.setTime(timeMs + HOUR_MS);
    const emi = await signInAthlete(backend, "Emi", { timeZone: "Asia/Tokyo" });
    const joe = await signInAthlete(backend, "Joe", { timeZone: "America/Denver" });
    for (const athlete of [emi, joe]) await uploadDistance(athlete, timeMs, 1000);
    expect([await listEntries(emi, "week"), await listEntries(joe, "week")]).toEqual([["1 Emi 20"], ["1 Joe 20"]]);
});

test("the friends board holds the viewer and accepted friends", async ({ ana, ben, backend }) => {
    const cara = await signInAthlete(backend, "Cara");
    await makeFriends(ana, ben);
    await ana.call("sendFriendRequest", { params: { id: cara.id } });
    await uploadDistance(ben, backend.clock.now() - DAY_MS, 2000);
    await uploadDistance(cara, backend.clock.now() - DAY_MS, 3000);
    expect((await getBoard(ana, "allTime", "friends")).ownEntry).toEqual({
        rank: 2,
        athlete: { id: ana.id, displayName: "Ana", avatarKey: null },
        xp: 0,
    });
    await uploadDistance(ana, backend.clock.now() - DAY_MS, 1000);
    expect(await listEntries(ana, "allTime", "friends")).toEqual(["1 Ben 30", "2 Ana 20"]);
});

test("a rank below the list counts ties, and no blocked or deleted athlete", async ({ ana, backend }) => {
    const startTimeMs = backend.clock.now() - DAY_MS;
    const rivals = [];
    for (let index = 0; index < XP_LEADERBOARD_SIZE + 5; index++) {
        rivals.push(await signInAthlete(backend, `Rival ${index}`));
        await uploadDistance(rivals[index], startTimeMs, index < 4 ? 300 : 200);
    }
    await uploadDistance(ana, startTimeMs, 100);
    expect((await getBoard(ana, "allTime")).ownEntry.rank).toBe(rivals.length + 1);

    const [blocked, blocking, deleted] = rivals;
    await ana.call("blockAthlete", { params: { id: blocked.id } });
    await blocking.call("blockAthlete", { params: { id: ana.id } });
    await backend.database.updateTable("users").set({ deletedAt: new Date() }).where("id", "=", deleted.id).execute();
    const { entries, ownEntry } = await getBoard(ana, "allTime");
    expect(formatEntry(entries[0])).toBe("1 Rival 3 13");
    expect(entries.slice(1).map(({ rank }) => rank)).toEqual(Array(XP_LEADERBOARD_SIZE - 1).fill(2));
    expect(ownEntry).toMatchObject({ rank: rivals.length - 2, xp: 11 });
});

test("the own rank stays exact through concurrent changes and account deletions", async ({ ana, backend }) => {
    const { database } = backend;
    const random = createSeededRandom("leaderboard");
    const generateXp = () => Math.floor(random() * 400);
    const setXp = (userId, xp) =>
        database
            .insertInto("xpTotals")
            .values({ userId, period: "allTime", startDate: ALL_TIME_START_DATE, xp })
            .onConflict((conflict) => conflict.columns(["userId", "period", "startDate"]).doUpdateSet({ xp }))
            .execute();
    const rivals = await Promise.all(
        Array.from({ length: 300 }, (_, index) =>
            findOrCreateUser(database, { email: `${index}@example.com`, countryCode: "DE", timeZone: "UTC" }, 0),
        ),
    );

    for (const ownXp of [0, 1, 99, 100, 101, 250]) {
        const deletedIds = rivals.splice(0, 5).map(({ id }) => id);
        await Promise.all([
            ...rivals.map(({ id }) => setXp(id, generateXp())),
            setXp(ana.id, ownXp),
            database.deleteFrom("users").where("id", "in", deletedIds).execute(),
        ]);
        const totalsAhead = await database.selectFrom("xpTotals").select("xp").where("xp", ">", ownXp).execute();
        expect((await getBoard(ana, "allTime")).ownEntry).toMatchObject({ rank: totalsAhead.length + 1, xp: ownXp });
    }
});
