import { Migrator, sql, type Migration } from "kysely";
import type { Database } from "./connection";
import { MIGRATION_SCRIPTS } from "./migrations";

/** Applies the pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
    const migrations = Object.entries(MIGRATION_SCRIPTS).map(([name, script]): [string, Migration] => [
        name,
        { up: async (transaction) => void (await sql.raw(script).execute(transaction)) },
    ]);
    const migrator = new Migrator({
        db: database.withoutPlugins(),
        provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
}
