// TODO: implement.
import type { Logger } from "pino";

export type Realtime = object;

export function createRealtime(_options: { databaseUrl: string; logger: Logger }): Realtime {
    return {};
}
