import fc from "fast-check";
import { expect, test } from "vitest";
import { BADGE_CODES, BADGES } from "./badges";
import { getLevel, getLevelStartXp } from "./levels";
import { addDaysToDate, countDaysBetween } from "./localDates";
import { findPlanSession, PLAN_CODES, PLANS } from "./plans";
import { scoreWeek, sumXp } from "./scoreWeek";
import { getStreakStatus, joinStreaks } from "./streaks";

const getDate = (dayIndex) => addDaysToDate("2026-12-28", dayIndex);
const buildDayStreak = (dayIndex) => ({ firstDate: getDate(dayIndex), lastDate: getDate(dayIndex) });
const sortNumbers = (numbers) => numbers.sort((a, b) => a - b);

test("a level spans the XP from its start to the start of the next", () => {
    expect([0, 99, 100, 399, 400, 8100].map(getLevel)).toEqual([1, 1, 2, 2, 3, 10]);
    fc.assert(
        fc.property(fc.nat(), (xp) => getLevelStartXp(getLevel(xp)) <= xp && xp < getLevelStartXp(getLevel(xp) + 1)),
    );
});

test("a quest pays the activity that reaches its target in start order, and double XP doubles every entry", () => {
    const buildActivity = (hour, isDoubleXp) => ({
        localDate: getDate(0),
        startedAt: new Date(`${getDate(0)}T${hour}:00Z`),
        distanceM: 3000,
        challenges: [{ title: "Canal Path", xp: 80 }],
        isDoubleXp,
    });
    const [morning, evening] = scoreWeek([buildActivity(18, true), buildActivity(10, false)]);
    expect(sumXp(morning.entries)).toBe(30 + 80 + 10);
    expect(evening.entries).toEqual([
        { source: "distance", xp: 30 },
        { source: "challenge", title: "Canal Path", xp: 80 },
        { source: "quest", code: "dailyDistance", xp: 25 },
        { source: "quest", code: "weeklyChallenges", xp: 100 },
        { source: "doubleXp", xp: 235 },
    ]);
});

test("joined streaks hold exactly the active and the shielded days, and spend each shield once", () => {
    const dayIndexesArbitrary = fc.uniqueArray(fc.nat(30)).map(sortNumbers);
    fc.assert(
        fc.property(dayIndexesArbitrary, dayIndexesArbitrary, (activeIndexes, shieldIndexes) => {
            const shields = shieldIndexes.map((index) => ({ earnedOn: getDate(index) }));
            const { streaks, spentShields } = joinStreaks(activeIndexes.map(buildDayStreak), shields);
            const streakDates = streaks.flatMap(({ firstDate, lastDate }) =>
                Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
                    addDaysToDate(firstDate, index),
                ),
            );
            const coveredDates = spentShields.map(({ coveredDate }) => coveredDate);
            expect(streakDates).toEqual([...activeIndexes.map(getDate), ...coveredDates].sort());
            expect(new Set(spentShields.map(({ earnedOn }) => earnedOn)).size).toBe(spentShields.length);
        }),
    );
});

test("a streak is reported as lasting exactly when an activity today continues it", () => {
    fc.assert(
        fc.property(fc.nat(5), fc.nat(5), (missedDayCount, shieldCount) => {
            const isLasting = missedDayCount <= Math.min(3, shieldCount);
            const [first, today] = [0, missedDayCount + 1].map(buildDayStreak);
            const shields = Array(shieldCount).fill({ earnedOn: first.lastDate });
            expect(joinStreaks([first, today], shields).streaks).toHaveLength(isLasting ? 1 : 2);
            expect(getStreakStatus(first, today.firstDate, shieldCount).dayCount).toBe(
                isLasting ? missedDayCount + 1 : 0,
            );
        }),
    );
});

test.for([
    [{ distanceM: 4990 }, {}, []],
    [{ distanceM: 21_100 }, {}, ["run5k", "run10k", "halfMarathon"]],
    [{ type: "ride", distanceM: 50_000, elevGainM: 299.6 }, {}, ["ride50k", "climb"]],
    [{ type: "ride", distanceM: 500_000 }, {}, ["ride50k", "ride100k", "totalDistance"]],
    [{ challengeCount: 9, hasClaimedSegment: true }, {}, ["firstChallenge", "segmentClaim"]],
    [{ challengeCount: 10 }, {}, ["firstChallenge", "tenChallenges"]],
    [{}, { level: 10, longestStreakDayCount: 7 }, ["weekStreak", "level10"]],
])("a first activity with %o and %o also earns %o", ([activityOverrides, overrides, expectedCodes]) => {
    const activity = {
        type: "run",
        distanceM: 100,
        elevGainM: 0,
        challengeCount: 0,
        hasClaimedSegment: false,
        ...activityOverrides,
    };
    const change = { activity, sign: 1, level: 9, longestStreakDayCount: 6, ...overrides };
    const earnedCodes = BADGE_CODES.filter((code) => BADGES[code].updateCounter(0, change) >= BADGES[code].target);
    expect(earnedCodes).toEqual(["firstActivity", ...expectedCodes]);
});

test.for(PLAN_CODES)("the sessions of each week of %s can be completed in any order", (code) => {
    const { type, sessions } = PLANS[code];
    fc.assert(
        fc.property(fc.shuffledSubarray(sessions, { minLength: sessions.length }), (shuffledSessions) => {
            const doneIndexes = [];
            for (const { week, distanceM } of shuffledSessions.toSorted((a, b) => a.week - b.week)) {
                const session = findPlanSession(code, doneIndexes, { type, distanceM: distanceM * 0.96 });
                expect(session).toMatchObject({ week, distanceM });
                doneIndexes.push(session.index);
            }
            expect(findPlanSession(code, doneIndexes, { type, distanceM: 100_000 })).toBeUndefined();
        }),
    );
});
