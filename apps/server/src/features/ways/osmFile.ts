import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { OSMTransform, type OSMOptions } from "osm-pbf-parser-node";

/** The type of a PBF file's first block, which follows a few bytes of framing. */
const FILE_SIGNATURE = "OSMHeader";
const SIGNATURE_SEARCH_BYTES = 32;

export type OsmTags = Partial<Record<string, string>>;
export type OsmNode = { type: "node"; id: number; lat: number; lon: number; tags?: OsmTags };
export type OsmWay = { type: "way"; id: number; refs: number[]; tags?: OsmTags };
/** The file's header has no `type`. */
type OsmElement = OsmNode | OsmWay | { type?: "relation" };

/** Yields the elements of each block of a PBF file. @throws when the file is missing, truncated or in another format. */
export async function* readOsmBlocks(
    filePath: string,
    withTags: OSMOptions["withTags"],
    onProgress: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
    const file = await stat(filePath);
    if (!file.isFile() || file.size === 0) throw new Error(`filePath=${filePath} is empty or not a regular file`);
    const createDamageError = (cause: unknown): Error =>
        new Error(`filePath=${filePath} is truncated or corrupt (${String(cause)})`, { cause });

    // The parser throws from `write`, which inside a pipe would be an uncaught exception.
    const parser = new OSMTransform({ withTags });
    let byteCount = 0;
    for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
        if (byteCount === 0 && !chunk.subarray(0, SIGNATURE_SEARCH_BYTES).includes(FILE_SIGNATURE)) {
            throw new Error(`filePath=${filePath} is not an OpenStreetMap PBF file`);
        }
        try {
            parser.write(chunk);
        } catch (error) {
            throw createDamageError(error);
        }
        for (let block = parser.read(); block; block = parser.read()) yield block as OsmElement[];
        byteCount += chunk.length;
        onProgress(byteCount / file.size);
    }
    await finished(parser.end().resume()).catch((error: unknown) => Promise.reject(createDamageError(error)));
}
