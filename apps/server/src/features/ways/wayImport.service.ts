import { encodePolyline, getDistanceM, getPathLengthM } from "@lapwing/core";
import { sql, type Insertable } from "kysely";
import type { Database } from "../../database/connection";
import { formatPoint } from "../../database/spatial";
import type { Tables } from "../../database/tables";
import { NodeTable, type WayNode } from "./NodeTable";
import { readOsmBlocks, type OsmWay } from "./osmFile";
import { getWayAttributes, isClosedBarrier } from "./wayTags";

/** A longer section ends at its next node, so that routes can start and end along a road without junctions. */
const SECTION_SPLIT_LENGTH_M = 400;
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_ROW_COUNT = 2000;

type SectionRow = Insertable<Tables["waySections"]>;

type ImportProgress = { phase: "Checking" | "Importing"; fraction: number };
type ImportResult = { wayCount: number; sectionCount: number };

/**
 * Streams a PBF extract twice: first to learn which nodes are needed, then to store its ways in one transaction.
 * Each road or path in the file replaces the stored one with its id; other stored ways stay.
 */
export async function importWays(
    database: Database,
    filePath: string,
    onProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
    const nodes = await createNodeTable(filePath, (fraction) => onProgress?.({ phase: "Checking", fraction }));
    return database.transaction().execute(async (transaction) => {
        // This mode makes a second import wait, and does not block readers.
        await sql`LOCK TABLE way_sections IN EXCLUSIVE MODE`.execute(transaction);
        const result = { wayCount: 0, sectionCount: 0 };
        const blocks = readOsmBlocks(filePath, { node: ["barrier", "access", "foot"], relation: false }, (fraction) =>
            onProgress?.({ phase: "Importing", fraction }),
        );
        for await (const block of blocks) {
            const ways: OsmWay[] = [];
            for (const element of block) {
                if (element.type === "node" && !isClosedBarrier(element.tags)) nodes.setPosition(element);
                if (element.type === "way" && element.tags?.highway) ways.push(element);
            }
            if (ways.length === 0) continue;
            const rows = ways.flatMap((way) => buildSectionRows(way, nodes));
            await replaceSections(transaction, ways, rows);
            result.wayCount += rows.filter((row) => row.sectionIndex === 0).length;
            result.sectionCount += rows.length;
        }
        if (result.wayCount === 0) {
            throw new Error(
                `filePath=${filePath} has no walkable way after its nodes; it may be truncated or unsorted`,
            );
        }
        await sql`ANALYZE way_sections`.execute(transaction);
        return result;
    });
}

async function createNodeTable(filePath: string, onProgress: (fraction: number) => void): Promise<NodeTable> {
    const referenceBatches: Float64Array[] = [];
    for await (const block of readOsmBlocks(filePath, { node: false, relation: false }, onProgress)) {
        const references = block.flatMap((element) =>
            element.type === "way" && getWayAttributes(element.tags) ? element.refs : [],
        );
        referenceBatches.push(new Float64Array(references));
    }
    return new NodeTable(referenceBatches);
}

/** Splits a way at its junctions, and leaves a gap at a node that is missing from the extract or closed. */
function buildSectionRows({ id: osmWayId, refs, tags }: OsmWay, nodes: NodeTable): SectionRow[] {
    const attributes = getWayAttributes(tags);
    if (!attributes) return [];
    const wayNodes = refs.map((nodeId) => nodes.findNode(nodeId));
    const rows: SectionRow[] = [];
    let path: WayNode[] = [];
    wayNodes.forEach((node, index) => {
        if (!node) {
            path = [];
            return;
        }
        const [start] = path;
        path.push(node);
        if (!start) return;
        if (!node.isJunction && wayNodes[index + 1] && getDistanceM(start, node) < SECTION_SPLIT_LENGTH_M) return;
        rows.push({
            ...attributes,
            osmWayId,
            sectionIndex: rows.length,
            startNodeId: start.id,
            endNodeId: node.id,
            startPosition: formatPoint(start),
            polyline: encodePolyline(path),
            lengthM: getPathLengthM(path),
        });
        path = [node];
    });
    return rows;
}

async function replaceSections(transaction: Database, ways: OsmWay[], rows: SectionRow[]): Promise<void> {
    await sql`DELETE FROM way_sections WHERE osm_way_id = ANY(${ways.map((way) => way.id)})`.execute(transaction);
    for (let index = 0; index < rows.length; index += INSERT_ROW_COUNT) {
        await transaction
            .insertInto("waySections")
            .values(rows.slice(index, index + INSERT_ROW_COUNT))
            .execute();
    }
}
