// TODO: implement.
import type { ServerContext } from "../context";

export function startSocketHandlers(_context: ServerContext): { close(): Promise<void> } {
    return { close: async () => undefined };
}
