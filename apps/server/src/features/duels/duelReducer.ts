import {
    DUEL_INVITE_LIFETIME_MS,
    HOUR_MS,
    MAX_SPEED_MPS,
    MINUTE_MS,
    RACE_COUNTDOWN_MS,
    SECOND_MS,
    type ActivityType,
    type Duel,
    type DuelProgress,
} from "@lapwing/core";

const MAX_DISCONNECT_MS = MINUTE_MS;
const MAX_DURATION_MS = 4 * HOUR_MS;
/** The limit on the average since the start. `MAX_SPEED_MPS` limits the step between two reports. */
const MAX_AVERAGE_SPEED_MPS: Record<ActivityType, number> = { run: 8, ride: 25 };
const DISTANCE_TOLERANCE_M = 30;
/** Saves a write for an athlete whom a progress report has just shown to be connected. */
const MIN_PRESENCE_STEP_MS = SECOND_MS;

export const DUEL_ROLES = ["inviter", "invitee"] as const;
export type DuelRole = (typeof DUEL_ROLES)[number];
export const OPPOSITE_ROLES = { inviter: "invitee", invitee: "inviter" } as const;

/** `seenAtMs` is when the athlete's phone was last known to be connected. */
type AthleteState = DuelProgress & { seenAtMs: number };

type DuelInvite = Pick<Duel, "id" | "type" | "distanceM" | "createdAtMs"> & Record<`${DuelRole}Id`, string>;

export type DuelState = DuelInvite &
    Pick<Duel, "status" | "endReason" | "winnerId" | "startsAtMs"> & { progress: Record<DuelRole, AthleteState> };

export type DuelAction = { userId: string } & (
    | { type: "accept" | "decline" | "forfeit" }
    | { type: "progress"; progress: DuelProgress }
    | { type: "presence"; seenAtMs: number }
);

export function createDuelState(invite: DuelInvite): DuelState {
    const progress = createInitialProgress(invite.createdAtMs, invite.createdAtMs);
    return { ...invite, status: "invited", endReason: null, winnerId: null, startsAtMs: null, progress };
}

export function findDuelRole(duel: DuelInvite, userId: string): DuelRole | undefined {
    return DUEL_ROLES.find((role) => duel[`${role}Id`] === userId);
}

/** Applies `actions` and the deadlines. Returns `duel` itself when nothing changes. An ended duel never changes. */
export function reduceDuel(duel: DuelState, actions: readonly DuelAction[], nowMs: number): DuelState {
    if (duel.status === "invited" && nowMs >= duel.createdAtMs + DUEL_INVITE_LIFETIME_MS)
        return { ...duel, status: "expired", endReason: "timeout" };
    const nextDuel = actions.reduce((state, action) => applyAction(state, action, nowMs), duel);
    if (nextDuel.status !== "live") return nextDuel;

    const { progress, distanceM } = nextDuel;
    const [finisher] = DUEL_ROLES.filter((role) => progress[role].distanceM >= distanceM).sort(
        (left, right) => progress[left].t - progress[right].t,
    );
    if (finisher) return decideFinish(nextDuel, finisher, nowMs);
    // Only presence actions account for an outage of the server, which makes both athletes look disconnected.
    return actions.some(({ type }) => type === "presence") ? decideDisconnect(nextDuel, nowMs) : nextDuel;
}

function applyAction(duel: DuelState, action: DuelAction, nowMs: number): DuelState {
    const role = findDuelRole(duel, action.userId);
    const requiredStatus = action.type === "accept" || action.type === "decline" ? "invited" : "live";
    if (!role || duel.status !== requiredStatus) return duel;
    switch (action.type) {
        case "accept": {
            if (role === "inviter") return duel;
            const startsAtMs = nowMs + RACE_COUNTDOWN_MS;
            return { ...duel, status: "live", startsAtMs, progress: createInitialProgress(startsAtMs, nowMs) };
        }
        case "decline":
            return role === "invitee"
                ? { ...duel, status: "declined", endReason: "decline" }
                : { ...duel, status: "expired", endReason: "withdrawal" };
        case "forfeit":
            return declareWinner(duel, OPPOSITE_ROLES[role], "forfeit");
        case "progress": {
            // A time in the future would make any distance look slow enough.
            const progress = { ...action.progress, t: Math.min(action.progress.t, nowMs) };
            const isPlausible = isPlausibleProgress(duel, duel.progress[role], progress);
            return updateAthlete(duel, role, { ...(isPlausible && progress), seenAtMs: nowMs });
        }
        case "presence":
            return action.seenAtMs - duel.progress[role].seenAtMs < MIN_PRESENCE_STEP_MS
                ? duel
                : updateAthlete(duel, role, { seenAtMs: action.seenAtMs });
    }
}

function isPlausibleProgress(duel: DuelState, previous: DuelProgress, next: DuelProgress): boolean {
    const isReachable = (from: DuelProgress, maxSpeedMps: number): boolean =>
        next.distanceM - from.distanceM <= DISTANCE_TOLERANCE_M + (maxSpeedMps * (next.t - from.t)) / SECOND_MS;
    return (
        previous.distanceM < duel.distanceM &&
        next.distanceM >= previous.distanceM &&
        next.distanceM <= duel.distanceM &&
        next.t > previous.t &&
        isReachable(previous, MAX_SPEED_MPS[duel.type]) &&
        isReachable({ distanceM: 0, t: duel.startsAtMs ?? Infinity }, MAX_AVERAGE_SPEED_MPS[duel.type])
    );
}

function decideFinish(duel: DuelState, finisher: DuelRole, nowMs: number): DuelState {
    // An opponent who has not reported past the finish time may have finished earlier, without a connection.
    const finishTimeMs = duel.progress[finisher].t;
    const isCertain =
        duel.progress[OPPOSITE_ROLES[finisher]].t >= finishTimeMs || nowMs - finishTimeMs > MAX_DISCONNECT_MS;
    return isCertain ? declareWinner(duel, finisher, "finish") : duel;
}

function decideDisconnect(duel: DuelState, nowMs: number): DuelState {
    const { progress } = duel;
    // Only an athlete who was still connected at the opponent's deadline wins by it.
    const lastSeenRole = progress.inviter.seenAtMs > progress.invitee.seenAtMs ? "inviter" : "invitee";
    const { seenAtMs } = progress[lastSeenRole];
    if (seenAtMs - progress[OPPOSITE_ROLES[lastSeenRole]].seenAtMs > MAX_DISCONNECT_MS)
        return declareWinner(duel, lastSeenRole, "disconnect");
    const isAbandoned = nowMs - seenAtMs > MAX_DISCONNECT_MS || nowMs - duel.createdAtMs > MAX_DURATION_MS;
    return isAbandoned ? { ...duel, status: "expired", endReason: "abandonment" } : duel;
}

function createInitialProgress(t: number, seenAtMs: number): DuelState["progress"] {
    const athlete = { distanceM: 0, t, seenAtMs };
    return { inviter: athlete, invitee: athlete };
}

function updateAthlete(duel: DuelState, role: DuelRole, changes: Partial<AthleteState>): DuelState {
    return { ...duel, progress: { ...duel.progress, [role]: { ...duel.progress[role], ...changes } } };
}

function declareWinner(duel: DuelState, role: DuelRole, endReason: Duel["endReason"]): DuelState {
    return { ...duel, status: "done", endReason, winnerId: duel[`${role}Id`] };
}
