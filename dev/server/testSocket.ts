import { randomUUID } from "node:crypto";
import type { Duel, ServerEvents, SocketInput, SocketOutput, SocketRequestName, SocketResponse } from "@lapwing/core";
import { io, Manager, type Socket } from "socket.io-client";

/** A Socket.IO client for tests, the scripted opponent and benchmarks. It does not reconnect. */
export type TestSocket = {
    userId: string;
    socket: Socket;
    /** Returns the output. @throws unless the status is 200. */
    call<Name extends SocketRequestName>(name: Name, input: SocketInput<Name>): Promise<SocketOutput<Name>>;
    /** Returns the response whatever its status. */
    send(name: SocketRequestName, input: unknown): Promise<SocketResponse>;
    waitForEvent<Name extends keyof ServerEvents>(name: Name): Promise<ServerEvents[Name]>;
};

/** Rejects with the handshake's error, whose `data` holds the refusal. */
export async function connectTestSocket(
    apiUrl: string,
    athlete: { id: string; accessToken: string | undefined },
): Promise<TestSocket> {
    const socket = io(apiUrl, {
        transports: ["websocket"],
        auth: { token: athlete.accessToken },
        forceNew: true,
        reconnection: false,
    });
    await new Promise<void>((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
    const send: TestSocket["send"] = (name, input) => socket.emitWithAck(name, input);
    return {
        userId: athlete.id,
        socket,
        send,
        async call(name, input) {
            const response = await send(name, input);
            if ("error" in response) throw new Error(`event=${name} failed with ${JSON.stringify(response)}`);
            return response.output as SocketOutput<typeof name>;
        },
        waitForEvent: (name) => new Promise((resolve) => socket.once<string>(name, resolve)),
    };
}

/** Sends an event on a connection that presents no token. Returns what the server sent before it closed that. */
export function sendWithoutHandshake(apiUrl: string, name: SocketRequestName, input: unknown): Promise<unknown[]> {
    const manager = new Manager(apiUrl, { transports: ["websocket"], reconnection: false });
    const packets: unknown[] = [];
    // In the Socket.IO protocol, 2 is the packet type of an event, and 1 is the id of its acknowledgement.
    manager.on("open", () => manager.engine.send(`21${JSON.stringify([name, input])}`));
    manager.on("packet", (packet) => packets.push(packet));
    return new Promise((resolve, reject) => manager.on("close", () => resolve(packets)).on("error", reject));
}

type DuelTerms = Pick<Duel, "type" | "distanceM">;

export function buildDuelInvite(friendId: string, terms?: DuelTerms): SocketInput<"duel:invite"> {
    return { raceId: randomUUID(), friendId, type: "run", distanceM: 1000, ...terms };
}

/** Starts a duel between two friends, by default a 1 km run. */
export async function startDuel(
    inviter: TestSocket,
    invitee: TestSocket,
    terms?: DuelTerms,
): Promise<{ raceId: string; startsAtMs: number }> {
    const invite = buildDuelInvite(invitee.userId, terms);
    await inviter.call("duel:invite", invite);
    const { startsAtMs } = await invitee.call("duel:accept", invite);
    return { raceId: invite.raceId, startsAtMs: Number(startsAtMs) };
}
