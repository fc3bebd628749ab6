// TODO: implement.
import type { ServerContext } from "../../context";

/** Stores a message in `context.database`, which may be a transaction. It is delivered after the commit. */
export async function queuePushMessage(
    _context: ServerContext,
    _userId: string,
    _message: { kind: "segmentLost"; segmentId: string; segmentName: string; athleteId: string },
): Promise<void> {}
