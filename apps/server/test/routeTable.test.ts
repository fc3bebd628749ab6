import { randomUUID } from "node:crypto";
import {
    buildRequestPath,
    errorResponseSchema,
    routeContracts,
    type RouteContract,
    type RouteName,
    type UntypedInput,
} from "@lapwing/core";
import { findDemoIds } from "@lapwing/dev/server/demo/findDemoIds";
import { seedDemoData } from "@lapwing/dev/server/demo/seedDemoData";
import { startDevBackend } from "@lapwing/dev/server/startDevBackend";
import { buildUpload, createTestClient, signInAthlete } from "@lapwing/dev/server/testClient";
import { uploadLandscape } from "@lapwing/dev/server/testPhotos";
import { buildOrderRequest, insertProduct } from "@lapwing/dev/server/testShop";
import { DEMO_ATHLETE_NAMES } from "@lapwing/dev/shared/testLogins";
import fc from "fast-check";
import { sql } from "kysely";
import { afterAll, describe, expect, test } from "vitest";
import { z } from "zod";
import { DEFAULT_RATE_LIMITS } from "../src/http/rateLimiter";
import { createRouteInputs } from "./inputArbitraries";

const PUBLIC_ROUTES = [
    "endLiveShare",
    "getHealth",
    "getLivePage",
    "getOpenApiDocument",
    "receivePaymentWebhook",
    "refreshAccessToken",
    "requestSignInCode",
    "signIn",
    "signOut",
];

/** Their ids name an athlete, or something that every athlete may see, or count only within the caller's account. */
const ROUTES_WITH_SHARED_IDS = [
    "blockAthlete",
    "getEvent",
    "getPost",
    "getProduct",
    "getSegment",
    "joinEvent",
    "leaveEvent",
    "listComments",
    "listSegmentBoard",
    "quoteCart",
    "removeFriend",
    "replaceContacts",
    "reportPost",
    "sendFriendRequest",
    "setPostLike",
    "unblockAthlete",
];

const routes = Object.entries(routeContracts) as [RouteName, RouteContract][];
const rateLimits = Object.fromEntries(
    Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, { points: 1e9, durationS: 60, isPerProcess: true }]),
);
const backend = await startDevBackend({ rateLimits });
afterAll(backend.close);
await seedDemoData(backend);

const owner = await signInAthlete(backend, DEMO_ATHLETE_NAMES[0]);
const stranger = await signInAthlete(backend, "Stranger");
const pushMessage = await backend.database.selectFrom("pushMessages").select("id").executeTakeFirstOrThrow();
const ids = {
    ...(await findDemoIds(owner)),
    comment: randomUUID(),
    liveShare: randomUUID(),
    pushMessage: pushMessage.id,
};
const liveShare = { id: ids.liveShare, stopKey: randomUUID(), position: null };
const photoKey = await uploadLandscape(owner);
await owner.call("createComment", { params: { id: ids.post }, body: { id: ids.comment, text: "Hello" } });
await owner.call("startLiveShare", { body: liveShare });

const withId = (id: string, body?: object) => [{ params: { id }, body }];
const newPost = { id: randomUUID(), text: "Hello" };

/** Valid requests, each with one id that belongs to another athlete. */
const FOREIGN_INPUTS: Partial<Record<RouteName, UntypedInput[]>> = {
    createActivity: [{ body: buildUpload([], { id: ids.activity }) }],
    getActivity: withId(ids.activity),
    getActivityTrack: withId(ids.activity),
    getActivityRewards: withId(ids.activity),
    listActivitySegments: withId(ids.activity),
    deleteActivity: withId(ids.activity),
    createSegment: [{ body: { name: "Hill", activityId: ids.activity, startDistanceM: 500, endDistanceM: 1500 } }],
    deleteSegment: withId(ids.segment),
    createOrder: [{ body: { ...(await buildOrderRequest(stranger, [await insertProduct(backend)])), id: ids.order } }],
    getOrder: withId(ids.order),
    checkOrderPayment: withId(ids.order),
    abandonOrder: withId(ids.order),
    cancelOrder: withId(ids.order),
    acceptFriendRequest: withId(owner.id),
    getDuel: withId(ids.duel),
    deletePushMessage: withId(ids.pushMessage),
    createPost: [
        { id: ids.post },
        { activityId: ids.activity },
        { photoKeys: [photoKey] },
        { win: { duelId: ids.duel } },
    ].map((fields) => ({ body: { ...newPost, ...fields } })),
    deletePost: withId(ids.post),
    createComment: withId(ids.post, { id: ids.comment, text: "Hello" }),
    deleteComment: withId(ids.comment),
    setAvatar: [{ body: { photoKey } }],
    startLiveShare: [{ body: liveShare }],
    addLivePosition: withId(ids.liveShare, { lat: 1, lng: 1, accuracyM: 5, ageMs: 0 }),
    textLiveLink: withId(ids.liveShare, { phones: [] }),
};

async function hashDatabase() {
    const tables = await backend.database.introspection.getTables();
    const hashes = tables
        // The push loop updates its table by itself, and deleting any unknown id leaves the caller a tombstone.
        .filter(({ name }) => !["push_messages", "activity_tombstones"].includes(name))
        .map(
            ({ name }) =>
                sql`(SELECT md5(string_agg(record::text, '' ORDER BY record::text)) FROM ${sql.table(name)} AS record) AS ${sql.id(name)}`,
        );
    return (await sql`SELECT ${sql.join(hashes)}`.execute(backend.database)).rows;
}

describe("authorization", () => {
    test("every route outside the public list refuses a missing or malformed token", async () => {
        expect(
            routes
                .filter(([, { isPublic }]) => isPublic)
                .map(([name]) => name)
                .sort(),
        ).toEqual(PUBLIC_ROUTES);
        for (const [name] of routes.filter(([, { isPublic }]) => !isPublic)) {
            for (const accessToken of [undefined, owner.refreshToken, owner.accessToken.slice(0, -5)]) {
                const { status } = await createTestClient(backend.apiUrl, accessToken).send(name, {
                    params: { id: ids.post },
                });
                expect.soft(status, name).toBe(401);
            }
        }
    });

    test("every private route that takes an id is listed as shared or has a foreign input", () => {
        const hasId = (schema?: z.ZodType) =>
            schema &&
            JSON.stringify(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" })).includes('"uuid"');
        const routeNames = routes
            .filter(([, { isPublic, params, query, body }]) => !isPublic && [params, query, body].some(hasId))
            .map(([name]) => name);
        expect(routeNames.filter((name) => !FOREIGN_INPUTS[name]).sort()).toEqual(ROUTES_WITH_SHARED_IDS);
    });

    test.for(Object.entries(FOREIGN_INPUTS))(
        "%s refuses another athlete's id and changes nothing",
        async ([name, inputs]) => {
            const initialHashes = await hashDatabase();
            for (const input of inputs)
                expect([403, 404, 422]).toContain((await stranger.send(name as RouteName, input)).status);
            expect(await hashDatabase()).toEqual(initialHashes);
        },
    );

    test("no response shows another athlete's email address or privacy seed", async () => {
        const query = { currency: "EUR", lat: 51.34, lng: 12.372, name: "ana", period: "allTime", scope: "all" };
        let responseText = "";
        for (const [name] of routes.filter(([, { method }]) => method === "get")) {
            for (const id of Object.values(ids))
                responseText += JSON.stringify(await stranger.send(name, { params: { id }, query }));
        }
        expect(responseText).toContain(owner.displayName);
        expect([owner.email, owner.privacySeed].filter((secret) => responseText.includes(secret))).toEqual([]);
    });
});

describe("malformed input", () => {
    const routesWithInput = routes.filter(([, { params, query, body }]) => params ?? query ?? body);

    test.for(routesWithInput)("%s never answers with a 5xx", ([name, contract]) =>
        fc.assert(
            fc.asyncProperty(createRouteInputs(contract, Object.values(ids)), async (input) => {
                const { status, body } = await owner.send(name, { ...input, body: contract.body && input.body });
                expect(status).toBeLessThan(500);
                if (status !== 200 && !contract.responseType) errorResponseSchema.parse(body);
            }),
            { numRuns: (contract.body ?? contract.query) ? 150 : 30 },
        ),
    );

    test.for(routes.filter(([name, { body }]) => body ?? ["uploadPhotos", "receivePaymentWebhook"].includes(name)))(
        "%s refuses an unreadable or oversized body with a 4xx",
        async ([, contract]) => {
            const requests = [
                { body: '{"a":', "Content-Type": "application/json" },
                { body: "[]", "Content-Type": "application/json; charset=x" },
                { body: "{}", "Content-Type": "application/json", "Content-Encoding": "gzip" },
                { body: "--x\r\n", "Content-Type": "multipart/form-data; boundary=x" },
                { body: "a=1", "Content-Type": "multipart/form-data" },
                {
                    body: JSON.stringify(["x".repeat(contract.maxBodyBytes ?? 300_000)]),
                    "Content-Type": "application/json",
                },
            ];
            for (const { body, ...headers } of requests) {
                const response = await fetch(
                    backend.apiUrl + buildRequestPath(contract, { params: { id: ids.post } }),
                    {
                        method: contract.method.toUpperCase(),
                        headers: { ...headers, Authorization: `Bearer ${owner.accessToken}` },
                        body,
                    },
                );
                errorResponseSchema.parse(await response.json());
                expect(String(response.status)).toMatch(/^4/);
            }
        },
    );
});
