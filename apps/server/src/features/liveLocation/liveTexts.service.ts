import type { ServerContext } from "../../context";
import type { LiveShare } from "./liveShares.repository";

/** Texts those of `phones` that are saved contacts, and returns those whose message the message center has accepted. */
export async function textContacts(
    { database, smsSender, rateLimiter, logger }: ServerContext,
    share: LiveShare,
    phones: string[],
    text: string,
): Promise<string[]> {
    if (!smsSender || phones.length === 0) return [];

    // Inserting the row claims the number, so a repeated or concurrent request sends no second message.
    const claimedRows = await database
        .insertInto("liveShareTexts")
        .columns(["shareId", "phone"])
        .expression(
            database
                .selectFrom("liveShares")
                .innerJoin("emergencyContacts", "emergencyContacts.userId", "liveShares.userId")
                .select(["liveShares.id", "phone"])
                .where("liveShares.id", "=", share.id)
                .where("phone", "in", phones)
                .orderBy("phone")
                .forKeyShare("liveShares"),
        )
        .onConflict((conflict) => conflict.doNothing())
        .returning(["shareId", "phone"])
        .execute();

    const sendWithinLimit = async (to: string): Promise<boolean> => {
        try {
            if (!(await rateLimiter.consumePoints("smsPerAthlete", share.userId))) return false;
            await smsSender.sendSms({ to, text });
            return true;
        } catch (error) {
            logger.warn({ error }, "live link was not texted");
            return false;
        }
    };
    await Promise.all(
        claimedRows.map(async (row) => {
            if (await sendWithinLimit(row.phone)) {
                await database
                    .updateTable("liveShareTexts")
                    .set({ isSent: true })
                    .where((builder) => builder.and(row))
                    .execute();
            } else {
                await database
                    .deleteFrom("liveShareTexts")
                    .where((builder) => builder.and(row))
                    .execute();
            }
        }),
    );

    const sentRows = await database
        .selectFrom("liveShareTexts")
        .select("phone")
        .where((builder) => builder.and({ shareId: share.id, isSent: true }))
        .where("phone", "in", phones)
        .orderBy("phone")
        .execute();
    return sentRows.map(({ phone }) => phone);
}
