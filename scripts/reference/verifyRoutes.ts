import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import {
    createSeededRandom,
    decodePolyline,
    getDistanceM,
    getPathLengthM,
    isRouteCompleted,
    MAX_CHALLENGE_LENGTH_M,
    MAX_CHALLENGE_START_DISTANCE_M,
    MIN_CHALLENGE_LENGTH_M,
    type Challenge,
    type LatLng,
    type Track,
    type UploadedActivity,
} from "@lapwing/core";
import { startDevBackend, type DevBackend } from "@lapwing/dev/server/startDevBackend";
import { buildUpload, signInAthlete } from "@lapwing/dev/server/testClient";
import { addPositionNoise } from "@lapwing/dev/shared/addPositionNoise";
import { generateTrack } from "@lapwing/dev/shared/generateTrack";
import { importWays } from "@lapwing/server/features/ways/wayImport.service";
import { pairs, range, shuffler } from "d3-array";
import type { Measurement } from "../measurements";

const LEIPZIG = { center: { lat: 51.34, lng: 12.375 }, radiusM: 30_000 };
const POSITION_COUNT = 50;
const ROUTE_COUNT = 5 * POSITION_COUNT;
const NOISE = { deviationM: 8, correlation: 0.95 };
const SEGMENT_LENGTH_M = 1000;

type ChallengeChecks = Record<"isValid" | "isConnected" | "isCompleted" | "isCompletedByHalf", boolean>;

export async function verifyRoutes(dataDirectory: string): Promise<Measurement[]> {
    const backend = await startDevBackend();
    try {
        return [
            ...(await verifyImports(backend, join(dataDirectory, "osm"))),
            ...(await verifyChallenges(backend)),
            ...(await verifySegments(backend, join(dataDirectory, "tracks"))),
        ];
    } finally {
        await backend.close();
    }
}

async function verifyImports({ database }: DevBackend, directory: string): Promise<Measurement[]> {
    const measurements: Measurement[] = [];
    for (const fileName of await readdir(directory)) {
        const { wayCount } = await importWays(database, join(directory, fileName));
        measurements.push({ name: `ways imported from ${fileName}`, value: wayCount, min: 1 });
    }
    return measurements;
}

async function verifyChallenges(backend: DevBackend): Promise<Measurement[]> {
    const sections = await backend.database.selectFrom("waySections").select("polyline").execute();
    const sectionPaths = sections
        .map((section) => section.polyline)
        .sort()
        .map(decodePolyline);
    const mappedEdgeKeys = new Set(sectionPaths.flatMap(listEdgeKeys));
    const cityPositions = sectionPaths.flat().filter((node) => getDistanceM(LEIPZIG.center, node) < LEIPZIG.radiusM);
    const positions = shuffler(createSeededRandom("positions"))(cityPositions).slice(0, POSITION_COUNT);

    const results: ChallengeChecks[] = [];
    for (const [index, position] of positions.entries()) {
        const athlete = await signInAthlete(backend, `Athlete ${index}`);
        const challenges = await athlete.call("listChallenges", { query: position });
        results.push(...challenges.map((challenge) => checkChallenge(challenge, position, mappedEdgeKeys)));
    }
    const countResults = (name: keyof ChallengeChecks): number => results.filter((result) => result[name]).length;
    const everyRoute = { min: ROUTE_COUNT, max: ROUTE_COUNT };
    return [
        { name: `challenges for ${POSITION_COUNT} positions in Leipzig`, value: results.length, ...everyRoute },
        { name: "  of 1-15 km, starting within 5 km", value: countResults("isValid"), ...everyRoute },
        { name: "  with every edge on an imported way", value: countResults("isConnected"), ...everyRoute },
        { name: "  completed by a noisy track", value: countResults("isCompleted"), ...everyRoute },
        { name: "  completed by its first half", value: countResults("isCompletedByHalf"), max: 0 },
    ];
}

function listEdgeKeys(path: LatLng[]): string[] {
    return pairs(path.map(({ lat, lng }) => `${lat},${lng}`)).map((ends) => ends.sort().join(" "));
}

function checkChallenge({ routePolyline }: Challenge, position: LatLng, mappedEdgeKeys: Set<string>): ChallengeChecks {
    const path = decodePolyline(routePolyline);
    const lengthM = getPathLengthM(path);
    const isNear = path[0] !== undefined && getDistanceM(position, path[0]) <= MAX_CHALLENGE_START_DISTANCE_M;
    const points = addPositionNoise(generateTrack({ path, speedMps: 3, startTimeMs: 0 }), {
        ...NOISE,
        seed: routePolyline,
    });
    return {
        isValid: isNear && lengthM >= MIN_CHALLENGE_LENGTH_M && lengthM <= MAX_CHALLENGE_LENGTH_M,
        isConnected: listEdgeKeys(path).every((key) => mappedEdgeKeys.has(key)),
        isCompleted: isRouteCompleted(path, points),
        isCompletedByHalf: isRouteCompleted(path, points.slice(0, points.length / 2)),
    };
}

/** Publishes each whole kilometer of one recording as a segment, then uploads a second recording of that route. */
async function verifySegments(backend: DevBackend, directory: string): Promise<Measurement[]> {
    const athlete = await signInAthlete(backend, "Mountain runner");
    const uploadTrack = async (name: string): Promise<UploadedActivity> => {
        const { points, pauses } = JSON.parse(await readFile(join(directory, `${name}.json`), "utf8")) as Track;
        return athlete.call("createActivity", { body: buildUpload(points, { pauses }) });
    };
    const source = await uploadTrack("run-phone-mountain-a");
    const startDistancesM = range(0, source.stats.distanceM - SEGMENT_LENGTH_M, SEGMENT_LENGTH_M);
    for (const startDistanceM of startDistancesM) {
        const stretch = { startDistanceM, endDistanceM: startDistanceM + SEGMENT_LENGTH_M };
        await athlete.call("createSegment", { body: { ...stretch, activityId: source.id, name: "Mountain" } });
    }
    const countSegments = async ({ id }: UploadedActivity): Promise<number> =>
        (await athlete.call("listActivitySegments", { params: { id } })).length;
    return [
        {
            name: "1 km segments cut from run-phone-mountain-a with an effort in it",
            value: await countSegments(source),
            min: startDistancesM.length,
        },
        {
            name: "those with an effort in run-phone-mountain-b",
            value: await countSegments(await uploadTrack("run-phone-mountain-b")),
            min: 1,
        },
    ];
}
