import { idSchema, PAGE_SIZE, timeMsSchema, type Page } from "@lapwing/core";
import { z } from "zod";
import { HttpError } from "./HttpError";

/** One row more than a page, which tells `buildPage` whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The sort key of a list that is ordered by a time, then by id. */
export const timeCursorSchema = z.tuple([timeMsSchema, idSchema]);

/** Builds a page from at most `pageSize + 1` rows. The cursor holds the sort key of its last row. */
export function buildPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown, pageSize = PAGE_SIZE): Page<Row> {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return {
        items: rows.slice(0, pageSize),
        nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString("base64url") : null,
    };
}

/** Returns the sort key in `cursor`, or undefined for the first page. @throws HttpError 400. */
export function parseCursor<SortKey>(cursor: string | undefined, schema: z.ZodType<SortKey>): SortKey | undefined {
    if (cursor === undefined) return undefined;
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    } catch {
        throw new HttpError("cursor is malformed", {
            status: 400,
            code: "invalid_cursor",
            userMessage: "We couldn't load more. Pull down to refresh.",
        });
    }
}
