import { createHash, randomBytes } from "node:crypto";
import { createDatabase } from "@lapwing/server/database/connection";
import { migrateDatabase } from "@lapwing/server/database/migrate";
import { MIGRATION_SCRIPTS } from "@lapwing/server/database/migrations/index";
import pg from "pg";

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? "postgres://lapwing:lapwing@127.0.0.1:5432/lapwing";

const SETUP_INSTRUCTIONS = `Start PostgreSQL and run this once as its superuser, or set DATABASE_URL:

    CREATE ROLE lapwing LOGIN CREATEDB PASSWORD 'lapwing';
    CREATE DATABASE lapwing OWNER lapwing;
`;

/** @throws an error that holds the setup instructions when PostgreSQL cannot be reached. */
export async function runOnDevDatabase(runQueries: (client: pg.Client) => Promise<unknown>): Promise<void> {
    const client = new pg.Client(DEV_DATABASE_URL);
    await client.connect().catch((error: unknown) => {
        throw new Error(`Cannot connect to PostgreSQL (${String(error)}).\n${SETUP_INSTRUCTIONS}`);
    });
    await runQueries(client).finally(() => client.end());
}

function getDatabaseUrl(databaseName: string): string {
    return Object.assign(new URL(DEV_DATABASE_URL), { pathname: databaseName }).href;
}

/** Returns the name of a migrated database, creating it once per version of the migrations. */
async function ensureTemplateDatabase(client: pg.Client): Promise<string> {
    const migrationsHash = createHash("sha256").update(JSON.stringify(MIGRATION_SCRIPTS)).digest("hex");
    const name = `${client.database}_template_${migrationsHash.slice(0, 12)}`;
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [name]);
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
        await client.query(`DROP DATABASE IF EXISTS "${name}_new"`);
        await client.query(`CREATE DATABASE "${name}_new" TEMPLATE template0 ENCODING 'UTF8'`);
        const database = createDatabase(new pg.Pool({ connectionString: getDatabaseUrl(`${name}_new`) }));
        await migrateDatabase(database).finally(() => database.destroy());
        await client.query(`ALTER DATABASE "${name}_new" RENAME TO "${name}"`);
    }
    await client.query("SELECT pg_advisory_unlock_all()");
    return name;
}

/** `WITH (FORCE)` would fail whenever autovacuum is connected, which only a superuser may terminate. */
async function dropDatabase(client: pg.Client, name: string): Promise<void> {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
        [name],
    );
    await client.query(`DROP DATABASE ${name}`);
}

/** The database is migrated unless `isEmpty`. */
export async function createTemporaryDatabase({ isEmpty = false } = {}): Promise<{
    url: string;
    drop(): Promise<void>;
}> {
    const name = `lapwing_test_${randomBytes(8).toString("hex")}`;
    await runOnDevDatabase(async (client) => {
        const templateName = isEmpty ? "template0" : await ensureTemplateDatabase(client);
        await client.query(`CREATE DATABASE ${name} TEMPLATE "${templateName}" ENCODING 'UTF8'`);
    });
    return {
        url: getDatabaseUrl(name),
        drop: () => runOnDevDatabase((client) => dropDatabase(client, name)),
    };
}
