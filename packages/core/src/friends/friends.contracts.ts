import { z } from "zod";
import { athleteSchema, nameSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from "../api/schemas";

const relatedAthleteSchema = athleteSchema.extend({
    /** From the caller's side. */
    relation: z.enum(["none", "requestSent", "requestReceived", "friend"]),
});
export type RelatedAthlete = z.infer<typeof relatedAthleteSchema>;

export const friendsContracts = defineContracts({
    searchAthletes: {
        method: "get",
        path: "/athletes",
        summary: "Search athletes by display name, ignoring letter case and accents",
        query: z.object({ name: nameSchema }),
        response: z.array(relatedAthleteSchema),
    },
    listFriends: {
        method: "get",
        path: "/friends",
        summary: "List the own friends by name",
        query: pageQuerySchema,
        response: createPageSchema(athleteSchema),
    },
    listFriendRequests: {
        method: "get",
        path: "/friend-requests",
        summary: "List pending friend requests: the received ones, then the sent ones",
        response: z.array(relatedAthleteSchema),
    },
    sendFriendRequest: {
        method: "put",
        path: "/friend-requests/:id",
        summary: "Send an athlete a friend request. If that athlete has sent one too, they become friends",
        params: idParamsSchema,
        response: emptySchema,
    },
    acceptFriendRequest: {
        method: "put",
        path: "/friends/:id",
        summary: "Accept the friend request of an athlete",
        params: idParamsSchema,
        response: emptySchema,
    },
    removeFriend: {
        method: "delete",
        path: "/friends/:id",
        summary: "End the friendship with an athlete, or decline or withdraw a request",
        params: idParamsSchema,
        response: emptySchema,
    },
    listBlockedAthletes: {
        method: "get",
        path: "/blocks",
        summary: "List the athletes that the caller has blocked, by name",
        query: pageQuerySchema,
        response: createPageSchema(athleteSchema),
    },
    blockAthlete: {
        method: "put",
        path: "/blocks/:id",
        summary: "Block an athlete. This ends a friendship and hides each from the other",
        params: idParamsSchema,
        response: emptySchema,
    },
    unblockAthlete: {
        method: "delete",
        path: "/blocks/:id",
        summary: "Remove an own block",
        params: idParamsSchema,
        response: emptySchema,
    },
});
