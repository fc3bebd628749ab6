import { decodePoints } from "@lapwing/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { FIXES, launchWithRun, type OfflinePhone } from "./test/OfflinePhone";

const EARLIER_FIX_COUNT = 30;

const scenarioArbitrary = fc.record({
    batchSize: fc.integer({ min: 1, max: 20 }),
    intervalS: fc.constantFrom(1, 2, 3),
    fixCount: fc.integer({ min: 40, max: 80 }),
    pauseIndex: fc.nat(30),
    isFinishedPaused: fc.boolean(),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Records a second activity, and collects the time of each fix that the recorder must keep. */
async function recordScenario(phone: OfflinePhone, scenario: Scenario, deliveredTimesMs: number[]) {
    const { recorder } = phone.app;
    const fixes = FIXES.slice(EARLIER_FIX_COUNT);
    const batch = fixes.splice(0, scenario.batchSize);
    await recorder.startRecording("run");
    await phone.deliverFixes(batch);
    deliveredTimesMs.push(...batch.map((fix) => fix.t));
    for (let index = 0; index < scenario.fixCount; index++) {
        const fix = fixes[(index + 1) * scenario.intervalS - 1]!;
        if (!phone.getRecording()!.isPaused) deliveredTimesMs.push(fix.t);
        await phone.deliverFixes([fix]);
        if (index === scenario.pauseIndex) await recorder.pauseRecording();
        if (index === scenario.pauseIndex + 5) await recorder.resumeRecording();
    }
    if (scenario.isFinishedPaused) await recorder.pauseRecording();
    await recorder.finishRecording();
}

async function getChunkPointCount() {
    const phone = await launchWithRun(4000);
    return decodePoints(phone.values.get(phone.listKeys(/track/)[0]!)!.split(":")[2]!).length;
}

test("a kill at any write loses at most 5 s and never a saved activity", async () => {
    let killCount = 0;
    let closedChunkCount = 0;
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        for (let killIndex = 0, isComplete = false; !isComplete; killIndex++) {
            const phone = await launchWithRun(EARLIER_FIX_COUNT);
            const earlier = await phone.finishRecording();
            const deliveredTimesMs: number[] = [];
            isComplete = await phone.runUntilKill(killIndex, () => recordScenario(phone, scenario, deliveredTimesMs));

            if (isComplete) expect(phone.getRecording()).toBeNull();
            else killCount++;
            if (phone.getRecording()) await phone.app.recorder.finishRecording();
            const { activities } = phone.app;
            const activityIds = (await phone.listHistory()).map(({ id }) => id).reverse();
            expect(activities.outbox.store.getState().entries.map((entry) => entry.activityId)).toEqual(activityIds);
            expect(await activities.getRepository().readActivity(activityIds[0]!)).toEqual(earlier);

            const points = (await activities.getRepository().readTrack(activityIds[1] ?? ""))?.points ?? [];
            expect(points.every(({ t }, index) => t === deliveredTimesMs[index])).toBe(true);
            expect((deliveredTimesMs.length - points.length) * scenario.intervalS).toBeLessThanOrEqual(5);
            if (isComplete) closedChunkCount += phone.listKeys(/track.*\/1$/).length;
        }
    });
    const chunkScenario = {
        batchSize: (await getChunkPointCount()) - 20,
        intervalS: 1,
        fixCount: 60,
        pauseIndex: 5,
        isFinishedPaused: false,
    };
    await fc.assert(property, { numRuns: 25, endOnFailure: true, examples: [[chunkScenario]] });
    expect(killCount).toBeGreaterThan(1000);
    expect(closedChunkCount).toBeGreaterThan(0);
});

test("after a kill at any write of a save, Continue extends the activity and Discard leaves nothing", async () => {
    for (let killIndex = 0; ; killIndex++) {
        const [continued, discarded] = [await launchWithRun(60), await launchWithRun(60)];
        for (const phone of [continued, discarded]) {
            if (await phone.runUntilKill(killIndex, () => phone.finishRecording()))
                return expect(killIndex).toBeGreaterThan(5);
        }
        await continued.app.recorder.continueRecording();
        await continued.deliverFixes(FIXES.slice(60, 120));
        const { points, stats } = await continued.finishRecording();
        expect(points).toHaveLength(120);
        expect(await continued.listHistory()).toMatchObject([{ stats }]);

        await discarded.app.recorder.discardRecording();
        expect(await discarded.listHistory()).toEqual([]);
        expect(discarded.listKeys(/user.*\/(track|activity|recording)/)).toEqual([]);
    }
});

test("an interrupted discard is offered again, and then leaves nothing", async () => {
    for (let killIndex = 0, isComplete = false; !isComplete; killIndex++) {
        const phone = await launchWithRun(4000);
        isComplete = await phone.runUntilKill(killIndex, () => phone.app.recorder.discardRecording());
        if (!isComplete) await phone.app.recorder.discardRecording();
        expect(phone.listKeys(/^user/)).toEqual([]);
    }
});
