import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Database } from "@lapwing/server/database/connection";
import { importWays } from "@lapwing/server/features/ways/wayImport.service";

/** Imports `bytes` through a temporary file, as `npm run ways:import` would. */
export async function importExtract(database: Database, bytes: Uint8Array): ReturnType<typeof importWays> {
    const directory = await mkdtemp(join(tmpdir(), "lapwing-ways-"));
    const filePath = join(directory, "extract.osm.pbf");
    await writeFile(filePath, bytes);
    return importWays(database, filePath).finally(() => rm(directory, { recursive: true }));
}
