import { setTimeout as delay } from "node:timers/promises";
import { SECOND_MS, type Duel } from "@lapwing/core";
import { areFriends } from "@lapwing/server/features/friends/friends.repository";
import { OPPONENT_NAME, type OpponentCommand } from "../../shared/opponent";
import { makeFriends } from "../makeFriends";
import type { DevBackend } from "../startDevBackend";
import { signInAthlete } from "../testClient";
import { buildDuelInvite, connectTestSocket, type TestSocket } from "../testSocket";

const TURN_INTERVAL_MS = 250;

/** A friend who accepts every invite and races at a set speed, through the same socket events as the app. */
export class ScriptedOpponent {
    private connection: TestSocket | undefined;
    private speedMps = 0;

    constructor(private readonly backend: DevBackend) {}

    async runCommand({ command, userId, speedMps, ...terms }: OpponentCommand): Promise<void> {
        this.speedMps = speedMps;
        if (command === "disconnect") return void this.connection?.socket.disconnect();
        const connection = await this.connectAsFriend(userId);
        if (command === "invite") await connection.call("duel:invite", buildDuelInvite(userId, terms));
    }

    private async connectAsFriend(userId: string): Promise<TestSocket> {
        const { backend } = this;
        const opponent = await signInAthlete(backend, OPPONENT_NAME);
        if (!(await areFriends(backend.database, userId, opponent.id))) {
            const { displayName, ...account } = await backend.database
                .selectFrom("users")
                .select(["displayName", "email", "timeZone"])
                .where("id", "=", userId)
                .executeTakeFirstOrThrow();
            await makeFriends(opponent, await signInAthlete(backend, displayName, account));
        }
        if (!this.connection?.socket.connected) {
            this.connection = await connectTestSocket(backend.apiUrl, opponent);
            void this.playDuels(this.connection);
        }
        return this.connection;
    }

    private async playDuels(connection: TestSocket): Promise<void> {
        while (connection.socket.connected) {
            // A disconnect rejects the request in flight, and ends the loop.
            await this.playTurn(connection).catch((error) => connection.socket.connected && console.error(error));
            await delay(TURN_INTERVAL_MS);
        }
    }

    private async playTurn(connection: TestSocket): Promise<void> {
        for (const duel of await connection.call("duel:sync", { raceIds: [] })) {
            if (duel.status === "live") await this.reportProgress(connection, duel);
            else if (!duel.isInviter) await connection.send("duel:accept", { raceId: duel.id });
        }
    }

    private async reportProgress(connection: TestSocket, duel: Duel): Promise<void> {
        const { distanceM, t } = duel.ownProgress;
        const finishTimeMs = t + Math.ceil(((duel.distanceM - distanceM) / this.speedMps) * SECOND_MS);
        const timeMs = Math.max(t, Math.min(duel.serverTimeMs, finishTimeMs));
        await connection.call("duel:progress", {
            raceId: duel.id,
            t: timeMs,
            distanceM: Math.min(duel.distanceM, distanceM + (this.speedMps * (timeMs - t)) / SECOND_MS),
        });
    }
}
