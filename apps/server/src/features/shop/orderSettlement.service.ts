// TODO: implement.
import type { ServerContext } from "../../context";

/** Cancels the open order and refunds paid, unshipped ones. Returns true once no money is outstanding. Idempotent. */
export async function settleOrdersForDeletion(_context: ServerContext, _userId: string): Promise<boolean> {
    return true;
}
