import { z } from "zod";
import { athleteSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import { emptySchema, idParamsSchema, idSchema } from "../api/schemas";

/** A message that the server keeps until a phone has it. `athlete` is the segment's new holder. */
const queuedPushMessageSchema = z.object({
    id: idSchema,
    kind: z.literal("segmentLost"),
    segmentId: idSchema,
    segmentName: z.string(),
    athlete: athleteSchema,
});
export type QueuedPushMessage = z.infer<typeof queuedPushMessageSchema>;

export const pushContracts = defineContracts({
    listPushMessages: {
        method: "get",
        path: "/push-messages",
        summary: "List the own messages that no phone has acknowledged, oldest first",
        response: z.array(queuedPushMessageSchema),
    },
    deletePushMessage: {
        method: "delete",
        path: "/push-messages/:id",
        summary: "Acknowledge an own message",
        params: idParamsSchema,
        response: emptySchema,
    },
});
