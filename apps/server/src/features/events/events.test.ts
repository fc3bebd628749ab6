import { randomUUID } from "node:crypto";
import { DAY_MS, decodePolyline, encodePolyline, HOUR_MS, PAGE_SIZE } from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { test } from "@lapwing/dev/test/backendTest";
import { readDocumentSql } from "@lapwing/dev/test/readDocumentSql";
import fc from "fast-check";
import { sql } from "kysely";
import { expect } from "vitest";

function insertEvent({ database, clock }: DevBackend, overrides = {}) {
    return database
        .insertInto("events")
        .values({
            title: "Park run",
            startsAt: new Date(clock.now() + HOUR_MS),
            routePolyline: encodePolyline(DEMO_ROUTES.park.path),
            capacity: 10,
            ...overrides,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
}

test("the list pages through upcoming events, soonest first, also when start times are equal", async ({
    backend,
    ana,
}) => {
    const nowMs = backend.clock.now();
    await insertEvent(backend, { startsAt: new Date(nowMs - HOUR_MS) });
    const laterEvents = await Promise.all(
        Array.from({ length: PAGE_SIZE + 2 }, () => insertEvent(backend, { startsAt: new Date(nowMs + DAY_MS) })),
    );
    const nextEvent = await insertEvent(backend);

    const firstPage = await ana.call("listEvents", { query: {} });
    const secondPage = await ana.call("listEvents", { query: { cursor: firstPage.nextCursor! } });
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
        nextEvent.id,
        ...laterEvents.map(({ id }) => id).sort(),
    ]);
    expect(secondPage.nextCursor).toBeNull();
});

test("joining and leaving are idempotent, and leaving frees capacity", async ({ backend, ana, ben }) => {
    const input = { params: await insertEvent(backend, { capacity: 1 }) };
    const joinedEvents = await Promise.all([ana.call("joinEvent", input), ana.call("joinEvent", input)]);
    expect(joinedEvents).toMatchObject(Array(2).fill({ hasJoined: true, participantCount: 1 }));
    expect(await ben.send("joinEvent", input)).toMatchObject({ status: 409, body: { error: { code: "event_full" } } });
    expect(await ben.call("leaveEvent", input)).toMatchObject({ hasJoined: false, participantCount: 1 });

    expect(await ana.call("leaveEvent", input)).toMatchObject({ hasJoined: false, participantCount: 0 });
    expect(await ben.call("joinEvent", input)).toMatchObject({ hasJoined: true, participantCount: 1 });
});

test("concurrent joins never exceed the capacity", async ({ backend, ana }) => {
    const input = { params: await insertEvent(backend, { capacity: 3 }) };
    const athletes = await Promise.all(
        Array.from({ length: 16 }, (_, index) => signInAthlete(backend, `Athlete ${index}`)),
    );
    const responses = await Promise.all(athletes.map((athlete) => athlete.send("joinEvent", input)));
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(3).fill(200), ...Array(13).fill(409)]);
    expect(await backend.database.selectFrom("eventParticipants").selectAll().execute()).toHaveLength(3);
    expect(await ana.call("getEvent", input)).toMatchObject({ participantCount: 3 });
});

test("a started event is readable but closed, and an unknown one is not found", async ({ backend, ana, ben }) => {
    const input = { params: await insertEvent(backend) };
    await ana.call("joinEvent", input);
    backend.clock.advanceTime(2 * HOUR_MS);
    const refusal = { status: 409, body: { error: { code: "event_started" } } };
    expect(await ben.send("joinEvent", input)).toMatchObject(refusal);
    expect(await ana.send("leaveEvent", input)).toMatchObject(refusal);
    expect(await ana.call("getEvent", input)).toMatchObject({ hasJoined: true });

    for (const routeName of ["getEvent", "joinEvent", "leaveEvent"] as const) {
        expect(await ana.send(routeName, { params: { id: randomUUID() } })).toMatchObject({ status: 404 });
    }
});

test("deleting a user frees capacity", async ({ backend, ana, ben }) => {
    const input = { params: await insertEvent(backend, { capacity: 1 }) };
    await ana.call("joinEvent", input);
    await backend.database.deleteFrom("users").where("id", "=", ana.id).execute();
    expect(await ben.call("joinEvent", input)).toMatchObject({ participantCount: 1 });
});

test("the schema refuses an event that the app could not show", async ({ backend }) => {
    const { path } = DEMO_ROUTES.park;
    for (const overrides of [
        { title: "  " },
        { capacity: 0 },
        { startsAt: "infinity" },
        { routePolyline: "51.34,12.37 51.35,12.38" },
        { routePolyline: encodePolyline(path.slice(0, 1)) },
        { routePolyline: encodePolyline(path).slice(0, -1) },
        { routePolyline: encodePolyline(path.map(({ lat, lng }) => ({ lat: lat * 10, lng: lng * 10 }))) },
    ]) {
        await expect(insertEvent(backend, overrides)).rejects.toThrow("violates check constraint");
    }
});

test("the schema accepts a route anywhere on Earth", async ({ backend, ana }) => {
    const position = fc.record({
        lat: fc.double({ min: -80, max: 80, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(position, { minLength: 2 }).map(encodePolyline), async (routePolyline) => {
            const params = await insertEvent(backend, { routePolyline });
            expect(await ana.call("getEvent", { params })).toMatchObject({ routePolyline });
        }),
        { numRuns: 30 },
    );
});

test("the operator's SQL in docs/events.md creates, changes, lists and cancels an event", async ({ backend, ana }) => {
    const runSection = (heading: string) => sql.raw(readDocumentSql("events.md", heading)).execute(backend.database);
    await runSection("Create an event");
    const params = await backend.database.selectFrom("events").select("id").executeTakeFirstOrThrow();
    const event = await ana.call("getEvent", { params });
    expect(event).toMatchObject({ title: "Riverside run", startsAtMs: Date.UTC(2030, 4, 4, 7), capacity: 120 });
    expect(decodePolyline(event.routePolyline)[0]).toEqual({ lat: 51.34, lng: 12.372 });

    await runSection("Change an event");
    expect(await ana.call("getEvent", { params })).toMatchObject({ capacity: 150 });

    await backend.database.insertInto("eventParticipants").values({ eventId: params.id, userId: ana.id }).execute();
    expect((await runSection("List the participants")).rows).toEqual([{ displayName: "Ana", email: ana.email }]);

    await runSection("Cancel an event");
    expect(await ana.send("getEvent", { params })).toMatchObject({ status: 404 });
});
