import type { friendsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { listBlockedAthletes, listFriendRequests, listFriends, searchAthletes } from "./athleteLists.repository";
import { acceptFriendRequest, blockAthlete, removeFriend, sendFriendRequest, unblockAthlete } from "./friends.service";

type FriendsHandlers = RouteHandlers<typeof friendsContracts>;

export function createFriendsRoutes({ database, rateLimiter }: ServerContext): FriendsHandlers {
    function createPairHandler(changePair: typeof blockAthlete): FriendsHandlers["blockAthlete"] {
        return async ({ userId, params }) => {
            await changePair(database, { userId, athleteId: params.id });
            return {};
        };
    }

    return {
        searchAthletes: ({ userId, query }) => searchAthletes(database, userId, query.name),
        listFriends: ({ userId, query }) => listFriends(database, userId, query.cursor),
        listFriendRequests: ({ userId }) => listFriendRequests(database, userId),
        async sendFriendRequest(input) {
            await rateLimiter.enforceLimit("friendRequestsPerAthlete", input.userId);
            return createPairHandler(sendFriendRequest)(input);
        },
        acceptFriendRequest: createPairHandler(acceptFriendRequest),
        removeFriend: createPairHandler(removeFriend),
        listBlockedAthletes: ({ userId, query }) => listBlockedAthletes(database, userId, query.cursor),
        blockAthlete: createPairHandler(blockAthlete),
        unblockAthlete: createPairHandler(unblockAthlete),
    };
}
