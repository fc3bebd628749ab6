import { randomUUID } from "node:crypto";
import { DAY_MS } from "@lapwing/core";
import { test } from "@lapwing/dev/test/duelTest";
import { expect } from "vitest";
import { announcePushMessages, queuePushMessage } from "./push.service";

const content = { kind: "segmentLost", segmentId: randomUUID(), segmentName: "Canal sprint" } as const;

test("a committed message is announced and kept until its own user acknowledges it", async ({
    backend,
    ana,
    ben,
    anaSocket,
}) => {
    const announced = anaSocket.waitForEvent("push:queued");
    await backend.database
        .transaction()
        .execute((database) =>
            queuePushMessage({ ...backend.context, database }, ana.id, { ...content, athleteId: ben.id }),
        );
    await announced;
    expect(await ben.call("listPushMessages", {})).toEqual([]);
    const [message] = await ana.call("listPushMessages", {});
    expect(message).toMatchObject({ ...content, athlete: { id: ben.id, displayName: "Ben" } });

    const params = { id: message!.id };
    expect((await ben.send("deletePushMessage", { params })).status).toBe(404);
    await ana.call("deletePushMessage", { params });
    expect(await ana.call("listPushMessages", {})).toEqual([]);
});

test("an undelivered message expires after four weeks", async ({ backend, ana, ben }) => {
    await queuePushMessage(backend.context, ana.id, { ...content, athleteId: ben.id });
    await announcePushMessages(backend.context);
    for (const expectedCount of [1, 0]) {
        backend.clock.advanceTime(15 * DAY_MS);
        await backend.runPeriodicTasks();
        expect(await ana.call("listPushMessages", {})).toHaveLength(expectedCount);
    }
});
