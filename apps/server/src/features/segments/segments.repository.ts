import {
    getDistanceM,
    PAGE_SIZE,
    resamplePath,
    ROUTE_TOLERANCE_M,
    type ActivitySegment,
    type LatLng,
    type Page,
    type Segment,
    type SegmentBoardEntry,
    type SegmentDetail,
} from "@lapwing/core";
import { sort } from "d3-array";
import { sql, type Expression, type SqlBool } from "kysely";
import { z } from "zod";
import type { Database } from "../../database/connection";
import { buildSearchAreas, selectNearestRows } from "../../database/spatial";
import { createNotFoundError } from "../../http/HttpError";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from "../../http/pagination";
import type { AnalyzedActivity } from "../activities/activities.repository";
import { isUserVisibleTo, selectHiddenUserIds } from "../friends/friends.repository";
import { ATHLETE_JSON } from "../profile/users.repository";

const NEARBY_RADIUS_M = 25_000;
/** The index orders by planar degrees, so more rows are read than are listed and then ordered by true distance. */
const NEARBY_CANDIDATE_COUNT = 2 * PAGE_SIZE;
const MIN_SEARCH_SPACING_M = 200;
const MAX_SEARCH_AREA_COUNT = 1000;

/** The elapsed time, effort id and rank of the last entry. */
const boardCursorSchema = z.tuple([z.int(), z.int(), z.int32()]);

/** A FROM item with the entries of every board whose `users` row meets `isListed`. */
function selectBoard(isListed: Expression<SqlBool>): Expression<unknown> {
    return sql`(
        SELECT segment_bests.*, ${ATHLETE_JSON} AS athlete
        FROM segment_bests JOIN users ON users.id = user_id WHERE ${isListed}
    ) AS board`;
}

function selectHolderColumn(isListed: Expression<SqlBool>): Expression<unknown> {
    return sql`(
        SELECT json_build_object('athlete', athlete, 'elapsedS', elapsed_s) FROM ${selectBoard(isListed)}
        WHERE board.segment_id = segments.id ORDER BY elapsed_s, effort_id LIMIT 1
    ) AS holder`;
}

/** The columns of a `Segment`, for a query on `segments`. */
function selectSegmentColumns(viewerId: string): Expression<unknown> {
    return sql`segments.id, name, type, polyline, length_m, ${selectHolderColumn(isUserVisibleTo(viewerId))}`;
}

export async function listNearbySegments(database: Database, viewerId: string, center: LatLng): Promise<Segment[]> {
    const nearest = selectNearestRows("segments", {
        center,
        radiusM: NEARBY_RADIUS_M,
        rowCount: NEARBY_CANDIDATE_COUNT,
    });
    const { rows } = await sql<Segment & LatLng>`
        SELECT ${selectSegmentColumns(viewerId)}, start_position[0] AS lng, start_position[1] AS lat FROM ${nearest} AS segments
    `.execute(database);
    return sort(rows, (row) => getDistanceM(center, row)).slice(0, PAGE_SIZE);
}

/** Returns the segments of the activity's type that start and end near its track. */
export async function listSegmentsAlongTrack(
    database: Database,
    { type, spans, stats }: AnalyzedActivity,
): Promise<Pick<Segment, "id" | "polyline" | "lengthM">[]> {
    const spacingM = Math.max(MIN_SEARCH_SPACING_M, stats.distanceM / MAX_SEARCH_AREA_COUNT);
    const centers = spans.flatMap((span) => resamplePath(span, spacingM));
    const { rows } = await sql<Pick<Segment, "id" | "polyline" | "lengthM">>`
        WITH areas AS (SELECT area FROM ${buildSearchAreas(centers, spacingM / 2 + ROUTE_TOLERANCE_M)})
        SELECT id, polyline, length_m FROM segments WHERE type = ${type} AND id = ANY(ARRAY(
            SELECT id FROM areas JOIN segments ON start_position <@ area
            INTERSECT
            SELECT id FROM areas JOIN segments ON end_position <@ area
        ))
    `.execute(database);
    return rows;
}

/** Ignores blocks, so that blocking the holder does not win a segment. */
export async function listHolders(
    database: Database,
    segmentIds: string[],
): Promise<Pick<Segment, "id" | "name" | "holder">[]> {
    const { rows } = await sql<Pick<Segment, "id" | "name" | "holder">>`
        SELECT id, name, ${selectHolderColumn(sql`deleted_at IS NULL`)} FROM segments WHERE id = ANY(${segmentIds})
    `.execute(database);
    return rows;
}

/** @throws HttpError 404. */
export async function getSegment(database: Database, viewerId: string, segmentId: string): Promise<SegmentDetail> {
    const { rows } = await sql<SegmentDetail>`
        SELECT ${selectSegmentColumns(viewerId)}, creator_id = ${viewerId} AS is_own, (
            SELECT json_build_object('elapsedS', own.elapsed_s, 'rank', (
                SELECT count(*) FROM segment_bests
                WHERE segment_id = ${segmentId} AND (elapsed_s, effort_id) <= (own.elapsed_s, own.effort_id)
                    AND user_id NOT IN (${selectHiddenUserIds(viewerId)})
            ))
            FROM segment_bests AS own WHERE own.user_id = ${viewerId} AND own.segment_id = segments.id
        ) AS own_best
        FROM segments WHERE id = ${segmentId}
    `.execute(database);
    if (!rows[0]) throw createNotFoundError("segment", segmentId);
    return rows[0];
}

/** @throws HttpError 404 unless `creatorId` created the segment. */
export async function deleteSegment(database: Database, creatorId: string, segmentId: string): Promise<void> {
    await database
        .deleteFrom("segments")
        .where("id", "=", segmentId)
        .where("creatorId", "=", creatorId)
        .returning("id")
        .executeTakeFirstOrThrow(() => createNotFoundError("segment", segmentId));
}

export async function listSegmentBoard(
    database: Database,
    viewerId: string,
    segmentId: string,
    cursor: string | undefined,
): Promise<Page<SegmentBoardEntry>> {
    const [lastElapsedS, lastEffortId, lastRank] = parseCursor(cursor, boardCursorSchema) ?? [0, 0, 0];
    const { rows } = await sql<Omit<SegmentBoardEntry, "rank"> & { effortId: number }>`
        SELECT athlete, elapsed_s, effort_id FROM ${selectBoard(isUserVisibleTo(viewerId))}
        WHERE segment_id = ${segmentId} AND (elapsed_s, effort_id) > (${lastElapsedS}, ${lastEffortId})
        ORDER BY elapsed_s, effort_id LIMIT ${PAGE_QUERY_LIMIT}
    `.execute(database);
    const entries = rows.map((row, index) => ({ ...row, rank: lastRank + index + 1 }));
    return buildPage(entries, ({ elapsedS, effortId, rank }) => [elapsedS, effortId, rank]);
}

/** Returns the segments in the order in which the activity reached them. */
export async function listActivitySegments(
    database: Database,
    viewerId: string,
    activityId: string,
): Promise<ActivitySegment[]> {
    const { rows } = await sql<Segment & Omit<ActivitySegment, "segment">>`
        SELECT ${selectSegmentColumns(viewerId)},
            json_agg(efforts.elapsed_s ORDER BY started_at) AS elapsed_times_s,
            count(segment_bests.effort_id) > 0 AS is_personal_best
        FROM segment_efforts AS efforts
        JOIN segments ON segments.id = efforts.segment_id
        LEFT JOIN segment_bests ON segment_bests.effort_id = efforts.id
        WHERE activity_id = ${activityId}
        GROUP BY segments.id ORDER BY min(started_at)
    `.execute(database);
    return rows.map(({ elapsedTimesS, isPersonalBest, ...segment }) => ({ segment, elapsedTimesS, isPersonalBest }));
}
