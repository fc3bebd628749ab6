// TODO: implement.
import type { Logger } from "pino";

export type Realtime = {
    /** Closes the sockets of a user on every process. */
    disconnectUser(userId: string): void;
};

export function createRealtime(_options: { databaseUrl: string; logger: Logger }): Realtime {
    return { disconnectUser: () => undefined };
}
