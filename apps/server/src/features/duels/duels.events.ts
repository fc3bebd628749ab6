import type { SocketInput, SocketOutput, SocketRequestName } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { listSyncedDuels } from "./duels.repository";
import { acceptInvite, inviteFriend, leaveDuel } from "./duels.service";
import { buildDuelViews } from "./duelViews";
import { ProgressBatcher } from "./ProgressBatcher";

type EventHandlers = {
    [Name in SocketRequestName]: (userId: string, input: SocketInput<Name>) => Promise<SocketOutput<Name>>;
};

export function createDuelEventHandlers(context: ServerContext): EventHandlers {
    const progressBatcher = new ProgressBatcher(context);
    return {
        "duel:invite": (userId, invite) => inviteFriend(context, userId, invite),
        "duel:accept": (userId, { raceId }) => acceptInvite(context, userId, raceId),
        "duel:decline": (userId, { raceId }) => leaveDuel(context, userId, raceId, "decline"),
        "duel:forfeit": (userId, { raceId }) => leaveDuel(context, userId, raceId, "forfeit"),
        "duel:progress": (userId, progress) => progressBatcher.reportProgress(userId, progress),
        "duel:sync": async (userId, { raceIds }) =>
            buildDuelViews(context, userId, await listSyncedDuels(context.database, userId, raceIds)),
    };
}
