import type { contactsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { lockUser } from "../profile/users.repository";

export function createContactsRoutes({ database }: ServerContext): RouteHandlers<typeof contactsContracts> {
    return {
        listContacts: async ({ userId }) => ({
            contacts: await database
                .selectFrom("emergencyContacts")
                .select(["id", "name", "phone"])
                .where("userId", "=", userId)
                .orderBy("sortIndex")
                .execute(),
        }),
        async replaceContacts({ userId, body }) {
            const rows = body.contacts.map((contact, sortIndex) => ({ ...contact, userId, sortIndex }));
            await database.transaction().execute(async (transaction) => {
                await lockUser(transaction, userId);
                await transaction.deleteFrom("emergencyContacts").where("userId", "=", userId).execute();
                if (rows.length > 0) await transaction.insertInto("emergencyContacts").values(rows).execute();
            });
            return body;
        },
    };
}
