import { MINUTE_MS } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { composeOrderMail } from "./composeOrderMail";
import { selectOrders } from "./orders.repository";

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Postponing a mail's retry claims it, so that concurrent callers send it once without holding a lock. */
export async function sendOrderMails({ database, clock, mailer }: ServerContext, orderId: string): Promise<void> {
    const mails = await database
        .updateTable("orderMails")
        .set({ retryAt: new Date(clock.now() + RETRY_DELAY_MS) })
        .where("orderId", "=", orderId)
        .where("retryAt", "<=", new Date(clock.now()))
        .returning(["id", "kind"])
        .execute();
    if (mails.length === 0) return;

    const order = await selectOrders(database)
        .innerJoin("users", "users.id", "orders.userId")
        .crossJoin("shopSettings")
        .select(["email", "contactEmail", "postalAddress"])
        .where("orders.id", "=", orderId)
        .executeTakeFirstOrThrow();
    for (const { id, kind } of mails.toSorted((left, right) => left.id - right.id)) {
        await mailer.sendMail({ to: order.email, ...composeOrderMail(kind, order) });
        await database.deleteFrom("orderMails").where("id", "=", id).execute();
    }
}
