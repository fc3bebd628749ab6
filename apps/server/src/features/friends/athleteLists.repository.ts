import {
    createTextSchema,
    foldText,
    idSchema,
    MAX_NAME_LENGTH,
    PAGE_SIZE,
    type Athlete,
    type Page,
    type RelatedAthlete,
} from "@lapwing/core";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";
import { z } from "zod";
import type { Database } from "../../database/connection";
import { escapeLikePattern } from "../../database/escapeLikePattern";
import type { Tables } from "../../database/tables";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from "../../http/pagination";
import { isUserVisibleTo } from "./friends.repository";

/** In each direction. Answering a request brings the next one into the list. */
const MAX_LISTED_REQUEST_COUNT = 50;
/** The trigram index finds a shorter text only at the start of a word. */
const MIN_SUBSTRING_LENGTH = 3;

const nameCursorSchema = z.tuple([createTextSchema(0, MAX_NAME_LENGTH), idSchema]);

function selectRelatedAthletes(
    database: Database,
    viewerId: string,
): SelectQueryBuilder<Tables, "users", RelatedAthlete> {
    const relation = sql<RelatedAthlete["relation"]>`coalesce(
        (SELECT CASE status WHEN 'accepted' THEN 'friend' ELSE 'requestSent' END
            FROM friendships WHERE user_id = ${viewerId} AND friend_id = users.id),
        (SELECT 'requestReceived' FROM friendships WHERE user_id = users.id AND friend_id = ${viewerId}),
        'none'
    )`;
    return database
        .selectFrom("users")
        .select(["id", "displayName", "avatarKey", relation.as("relation")])
        .where("id", "<>", viewerId)
        .where(isUserVisibleTo(viewerId));
}

/** Returns up to a page of athletes: those whose name starts with `name`, then those whose name contains it. */
export async function searchAthletes(database: Database, viewerId: string, name: string): Promise<RelatedAthlete[]> {
    const foldedName = foldText(name);
    if (foldedName === "") return [];
    const prefixPattern = `${escapeLikePattern(foldedName)}%`;
    const indexedName = sql`search_name COLLATE "C"`;
    const athletes = selectRelatedAthletes(database, viewerId);
    const prefixMatches = await athletes
        .where(indexedName, "like", prefixPattern)
        .orderBy(indexedName)
        .limit(PAGE_SIZE)
        .execute();
    if (prefixMatches.length === PAGE_SIZE) return prefixMatches;

    // Unordered, so that a common substring does not sort every match.
    const substringMatches = await athletes
        .where("searchName", "like", (foldedName.length < MIN_SUBSTRING_LENGTH ? "% " : "%") + prefixPattern)
        .where("searchName", "not like", prefixPattern)
        .limit(PAGE_SIZE - prefixMatches.length)
        .execute();
    return [...prefixMatches, ...substringMatches];
}

export async function listFriendRequests(database: Database, userId: string): Promise<RelatedAthlete[]> {
    const requests = database.selectFrom("friendships").where("status", "=", "pending");
    const senderIds = requests.select("userId as id").where("friendId", "=", userId);
    const recipientIds = requests.select("friendId as id").where("userId", "=", userId);
    const athletes = selectRelatedAthletes(database, userId).orderBy("searchName").limit(MAX_LISTED_REQUEST_COUNT);
    const lists = await Promise.all([senderIds, recipientIds].map((ids) => athletes.where("id", "in", ids).execute()));
    return lists.flat();
}

async function listAthletesByName(
    database: Database,
    ids: Expression<{ id: string }>,
    cursor: string | undefined,
): Promise<Page<Athlete>> {
    const sortKey = parseCursor(cursor, nameCursorSchema);
    let query = database
        .selectFrom("users")
        .select(["id", "displayName", "avatarKey"])
        .where(sql<SqlBool>`id IN ${ids}`)
        .where("deletedAt", "is", null)
        .orderBy("searchName")
        .orderBy("id")
        .limit(PAGE_QUERY_LIMIT);
    if (sortKey) query = query.where(sql<SqlBool>`(search_name, id) > (${foldText(sortKey[0])}, ${sortKey[1]})`);
    return buildPage(await query.execute(), ({ displayName, id }) => [displayName, id]);
}

export function listFriends(database: Database, userId: string, cursor?: string): Promise<Page<Athlete>> {
    const friendIds = database
        .selectFrom("friendships")
        .select("friendId as id")
        .where("userId", "=", userId)
        .where("status", "=", "accepted");
    return listAthletesByName(database, friendIds, cursor);
}

export function listBlockedAthletes(database: Database, userId: string, cursor?: string): Promise<Page<Athlete>> {
    const blockedIds = database.selectFrom("blocks").select("blockedUserId as id").where("userId", "=", userId);
    return listAthletesByName(database, blockedIds, cursor);
}
