import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { computeActivityStats, SECOND_MS, type Track } from "@lapwing/core";
import { startDevBackend } from "@lapwing/dev/server/startDevBackend";
import { FakePhone } from "@lapwing/dev/shared/FakePhone";
import { createMemoryStorage } from "@lapwing/dev/shared/memoryStorage";
import { getTestEmail } from "@lapwing/dev/shared/testLogins";
import type { PlatformAdapters } from "@lapwing/mobile/src/adapters/PlatformAdapters";
import { ActivitiesService } from "@lapwing/mobile/src/services/activities/activities.service";
import { createBaseServices } from "@lapwing/mobile/src/services/createBaseServices";
import { RecorderService } from "@lapwing/mobile/src/services/recording/recorder.service";
import { max, median } from "d3-array";
import type { Measurement } from "../measurements";

const MAX_MEDIAN_ERRORS = [
    { statName: "distanceM", maxPercent: 1.2 },
    { statName: "elevGainM", maxPercent: 18 },
    { statName: "maxSpeedMps", maxPercent: 4 },
    { statName: "movingSeconds", maxPercent: 6 },
] as const;

const PHONE_ELEVATION_GAINS_M = [
    { trackName: "run-phone-mountain-a", min: 450, max: 700 },
    { trackName: "run-phone-mountain-b", min: 450, max: 700 },
    { trackName: "run-phone-runnerup-laps-b", max: 60 },
];

type StatName = (typeof MAX_MEDIAN_ERRORS)[number]["statName"];
type TrackCase = Track & { expected: Record<string, [min: number, max: number]> };
type Recording = Track & { deviceTotals: Record<StatName, number | null> };

export async function verifyTracks(dataDirectory: string): Promise<Measurement[]> {
    const recordings = readJsonFiles<Recording>(join(dataDirectory, "tracks"));
    const getRecording = (trackName: string): Recording => {
        const recording = recordings.get(trackName);
        if (!recording) throw new Error(`trackName=${trackName} is missing from dataDirectory=${dataDirectory}`);
        return recording;
    };
    return [
        ...verifyCases(readJsonFiles(join(dataDirectory, "track-cases"))),
        ...verifyDeviceTotals([...recordings.values()]),
        ...PHONE_ELEVATION_GAINS_M.map(({ trackName, ...range }) => ({
            ...range,
            name: `${trackName}: elevGainM`,
            value: computeActivityStats(getRecording(trackName)).elevGainM,
        })),
        ...(await verifyRecorder(getRecording("ride-edge810-hills"))),
    ];
}

function readJsonFiles<Content>(directory: string): Map<string, Content> {
    return new Map(
        readdirSync(directory).map((fileName) => [
            basename(fileName, ".json"),
            JSON.parse(readFileSync(join(directory, fileName), "utf8")) as Content,
        ]),
    );
}

/** Returns the count of passed cases, and each statistic that is out of range. */
function verifyCases(trackCases: Map<string, TrackCase>): Measurement[] {
    const missesByCase = Array.from(trackCases, ([caseName, trackCase]) => {
        const { sharpTurns, ...stats } = computeActivityStats(trackCase);
        const values: Record<string, number | null> = { ...stats, sharpTurnCount: sharpTurns.length };
        return Object.entries(trackCase.expected)
            .map(([name, [min, max]]) => ({ name: `${caseName}: ${name}`, value: values[name] ?? NaN, min, max }))
            .filter(({ value, min, max }) => !(value >= min && value <= max));
    });
    const passedCount = missesByCase.filter((misses) => misses.length === 0).length;
    return [
        { name: "track cases within their ranges", value: passedCount, min: trackCases.size },
        ...missesByCase.flat(),
    ];
}

function verifyDeviceTotals(recordings: Recording[]): Measurement[] {
    const results = recordings.map(({ deviceTotals, points, ...track }) => ({
        deviceTotals,
        stats: computeActivityStats({ ...track, points: points.map((point) => ({ ...point, speedMps: null })) }),
    }));
    return MAX_MEDIAN_ERRORS.flatMap(({ statName, maxPercent }) => {
        const errors = results.flatMap(({ stats, deviceTotals: { [statName]: expected } }) =>
            expected === null ? [] : [100 * Math.abs(stats[statName] / expected - 1)],
        );
        return [
            {
                name: `${statName}: median error of ${errors.length} tracks`,
                value: median(errors) ?? NaN,
                unit: "%",
                max: maxPercent,
            },
            { name: `${statName}: largest error`, value: max(errors) ?? NaN, unit: "%" },
        ];
    });
}

/** Plays a ride through the app's recorder one fix at a time, and uploads it to the real server. */
async function verifyRecorder({ type, points }: Recording): Promise<Measurement[]> {
    const backend = await startDevBackend();
    try {
        const { clock, apiUrl, mailer } = backend;
        const host = { storage: createMemoryStorage(), secureStorage: createMemoryStorage(), MapView: () => null };
        const base = createBaseServices(new FakePhone(clock).createAdapters(host) as PlatformAdapters, apiUrl);
        const activities = new ActivitiesService(base);
        const recorder = new RecorderService(base, activities);
        const { api, session, location, stores } = base;
        await stores.loadDeviceStores();
        const email = getTestEmail("Ana");
        await api.call("requestSignInCode", { body: { email } });
        await session.signIn(email, mailer.getSignInCode(email));

        const id = await recorder.startRecording(type);
        const shiftMs = clock.now() + SECOND_MS - (points[0]?.t ?? 0);
        for (const point of points) {
            clock.setTime(point.t + shiftMs);
            await location.dispatchFixes([{ ...point, t: point.t + shiftMs }]);
        }
        await recorder.finishRecording();
        await activities.outbox.flushEntries();

        const { stats } = await api.call("getActivity", { params: { id } });
        const isIdentical = isDeepStrictEqual(stats, (await activities.loadActivity(id))?.stats);
        return [
            { name: "recorded ride: distanceM", value: Math.round(stats.distanceM), min: 40_887, max: 41_713 },
            { name: "recorded ride: elevGainM", value: stats.elevGainM, min: 463, max: 565 },
            { name: "recorded ride: identical on phone and server", value: Number(isIdentical), min: 1 },
        ];
    } finally {
        await backend.close();
    }
}
