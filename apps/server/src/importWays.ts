import { createDatabase, createPool } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { importWays } from "./features/ways/wayImport.service";
import { createLogger } from "./logger";

const PROGRESS_STEP_PERCENT = 5;

const [filePath, ...extraArguments] = process.argv.slice(2);
const databaseUrl = process.env.DATABASE_URL?.trim();
if (!filePath || extraArguments.length > 0 || !databaseUrl) {
    console.error("Usage: DATABASE_URL=postgres://... npm run ways:import -- FILE.osm.pbf");
    process.exit(2);
}

const database = createDatabase(createPool(databaseUrl, createLogger("warn")));
try {
    await migrateDatabase(database);
    let lastLine = "";
    const { wayCount, sectionCount } = await importWays(database, filePath, ({ phase, fraction }) => {
        const line = `${phase} ${Math.floor((100 * fraction) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT}%`;
        if (line !== lastLine) console.log(line);
        lastLine = line;
    });
    console.log(`Imported ${wayCount} ways as ${sectionCount} sections.`);
} catch (error) {
    // A refused connection to a host with several addresses is an AggregateError without a message.
    console.error(`No way was changed. ${String(error instanceof AggregateError ? error.errors[0] : error)}`);
    process.exitCode = 1;
} finally {
    await database.destroy();
}
