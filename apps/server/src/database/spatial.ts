import { METERS_PER_DEGREE, type LatLng } from "@lapwing/core";
import { sql, type ColumnType, type RawBuilder } from "kysely";

/** A PostgreSQL `point` of longitude (`x`) and latitude (`y`). Write it with `formatPoint`. */
export type PointColumn = ColumnType<{ x: number; y: number }, string, never>;

export function formatPoint({ lat, lng }: LatLng): string {
    return `(${lng},${lat})`;
}

/**
 * Returns a FROM item with one `box` column, `area`, whose rows cover a circle of `radiusM` around each of `centers`.
 * Boxes are planar, so one that crosses longitude 180 has a copy on the other side.
 */
export function buildSearchAreas(centers: readonly LatLng[], radiusM: number): RawBuilder<unknown> {
    const latRadius = radiusM / METERS_PER_DEGREE;
    const boxes = centers.flatMap(({ lat, lng }) => {
        const lngRadius = Math.min(179, latRadius / Math.cos((lat * Math.PI) / 180));
        const centerLngs = Math.abs(lng) + lngRadius > 180 ? [lng, lng - 360 * Math.sign(lng)] : [lng];
        return centerLngs.map((x) => [x - lngRadius, lat - latRadius, x + lngRadius, lat + latRadius].join(","));
    });
    return sql`unnest(${boxes}::text[]::box[]) AS areas (area)`;
}

/** Returns a subquery of the rows that start near `center`: the nearest `rowCount` on each side of longitude 180. */
export function selectNearestRows<Row>(
    tableName: "way_sections" | "segments",
    { center, radiusM, rowCount }: { center: LatLng; radiusM: number; rowCount: number },
): RawBuilder<Row> {
    return sql`(
        SELECT nearest.* FROM ${buildSearchAreas([center], radiusM)}, LATERAL (
            SELECT * FROM ${sql.table(tableName)} WHERE start_position <@ area
            ORDER BY start_position <-> center(area) LIMIT ${rowCount}
        ) AS nearest
    )`;
}
