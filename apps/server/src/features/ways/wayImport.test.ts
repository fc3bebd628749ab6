import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { encodeOsmPbf } from "@lapwing/dev/server/ways/encodeOsmPbf";
import { importExtract } from "@lapwing/dev/server/ways/importExtract";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";
import { getWayAttributes } from "./wayTags";

const nodes = [1, 2, 3, 4, 5, 6, 7, 8].map((id) => ({ type: "node", id, lat: 51 + id / 2000, lon: 12 }));
const buildWay = (id, refs, tags) => ({ type: "way", id, refs, tags: { highway: "residential", ...tags } });

async function listSections({ database }) {
    const rows = await database
        .selectFrom("waySections")
        .selectAll()
        .orderBy("osmWayId")
        .orderBy("sectionIndex")
        .execute();
    return rows.map((row) => `${row.osmWayId}: ${row.startNodeId}-${row.endNodeId}`);
}

test.each([
    [{ highway: "motorway" }, undefined],
    [{ highway: "trunk", foot: "yes" }, undefined],
    [{ highway: "primary", motorroad: "yes" }, undefined],
    [{ highway: "track", access: "private" }, undefined],
    [{ highway: "secondary", foot: "no" }, undefined],
    [{ highway: "cycleway" }, undefined],
    [{ highway: "path", sac_scale: "alpine_hiking" }, undefined],
    [{ highway: "primary", tunnel: "yes" }, undefined],
    [{ building: "yes" }, undefined],
    [{ highway: "cycleway", foot: "designated" }, "both"],
    [{ highway: "service", access: "no", foot: "yes" }, "none"],
    [{ highway: "footway" }, "none"],
    [{ highway: "footway", bicycle: "yes" }, "both"],
    [{ highway: "residential", oneway: "yes" }, "forward"],
    [{ highway: "residential", oneway: "-1" }, "backward"],
    [{ highway: "residential", oneway: "yes", "oneway:bicycle": "no" }, "both"],
])("a way tagged %j is left out or has the bicycle direction %s", (tags, expectedDirection) => {
    expect(getWayAttributes(tags)?.bicycleDirection).toBe(expectedDirection);
});

test("ways are split at junctions, missing nodes and private gates", async ({ backend }) => {
    const gate = { type: "node", id: 9, lat: 51, lon: 12.001, tags: { barrier: "gate", access: "private" } };
    const ways = [buildWay(1, [1, 2, 3, 99, 4, 5]), buildWay(2, [2, 6, 9, 7, 8]), buildWay(3, [1, 8], { foot: "no" })];
    const result = await importExtract(backend.database, encodeOsmPbf({ nodes: [...nodes, gate], ways }));
    expect(result).toEqual({ wayCount: 2, sectionCount: 5 });
    expect(await listSections(backend)).toEqual(["1: 1-2", "1: 2-3", "1: 4-5", "2: 2-6", "2: 7-8"]);
});

test("a repeated import replaces its ways, removes closed ones and keeps those of other files", async ({ backend }) => {
    const ways = [buildWay(1, [1, 2, 3]), buildWay(2, [2, 4]), buildWay(3, [7, 8])];
    await importExtract(backend.database, encodeOsmPbf({ nodes, ways }));
    const update = encodeOsmPbf({ nodes, ways: [ways[0], buildWay(2, [2, 4], { access: "private" })] });
    await Promise.all([importExtract(backend.database, update), importExtract(backend.database, update)]);
    expect(await listSections(backend)).toEqual(["1: 1-3", "3: 7-8"]);
});

test("a file that is truncated at any byte, corrupt or in another format changes nothing", async ({ backend }) => {
    await importExtract(backend.database, encodeOsmPbf({ nodes, ways: [buildWay(1, [1, 2])] }));
    const update = encodeOsmPbf({ nodes, ways: [buildWay(1, [3, 4])] });
    for (let byteCount = 0; byteCount < update.length; byteCount++) {
        await expect(importExtract(backend.database, update.subarray(0, byteCount))).rejects.toThrow(
            /is empty|truncated|not an OpenStreetMap PBF file/,
        );
    }
    await expect(importExtract(backend.database, update.fill(7, update.length - 20))).rejects.toThrow("corrupt");
    await expect(importExtract(backend.database, Buffer.from("<osm version='0.6'/>"))).rejects.toThrow("not an Open");
    expect(await listSections(backend)).toEqual(["1: 1-2"]);
});

test("the command reports a wrong file in one line and exits with 1", async ({ backend }) => {
    const commandArguments = ["--import", "tsx", join(import.meta.dirname, "../../importWays.ts"), "package.json"];
    const env = { ...process.env, DATABASE_URL: backend.context.databaseUrl };
    await expect(promisify(execFile)(process.execPath, commandArguments, { env })).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^No way was changed.*package.json is not an OpenStreetMap PBF file$/m),
    });
});
