import { deflateSync } from "node:zlib";
import type { OsmNode, OsmTags, OsmWay } from "@lapwing/server/features/ways/osmFile";
import Pbf from "pbf";

const COORDINATE_UNITS_PER_DEGREE = 1e7;

/** The field numbers of OpenStreetMap's fileformat.proto and osmformat.proto. */
const FIELDS = {
    blobHeader: { type: 1, dataSize: 3 },
    blob: { rawSize: 2, zlibData: 3 },
    headerBlock: { requiredFeatures: 4 },
    primitiveBlock: { stringTable: 1, group: 2 },
    stringTable: { strings: 1 },
    group: { node: 1, way: 3 },
    element: { id: 1, keys: 2, values: 3, lat: 8, lon: 9, refs: 8 },
};

export type OsmExtract = { nodes: OsmNode[]; ways: OsmWay[] };

/** Returns the bytes of an .osm.pbf file with one block of nodes and one of ways. */
export function encodeOsmPbf({ nodes, ways }: OsmExtract): Buffer {
    const header = encodeMessage((pbf) => pbf.writeStringField(FIELDS.headerBlock.requiredFeatures, "OsmSchema-V0.6"));
    return Buffer.concat([
        encodeFileBlock("OSMHeader", header),
        encodeFileBlock("OSMData", encodePrimitiveBlock(nodes)),
        encodeFileBlock("OSMData", encodePrimitiveBlock(ways)),
    ]);
}

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
    const pbf = new Pbf();
    writeFields(pbf);
    return pbf.finish();
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
    const blob = encodeMessage((pbf) => {
        pbf.writeVarintField(FIELDS.blob.rawSize, content.length);
        pbf.writeBytesField(FIELDS.blob.zlibData, deflateSync(content));
    });
    const header = encodeMessage((pbf) => {
        pbf.writeStringField(FIELDS.blobHeader.type, type);
        pbf.writeVarintField(FIELDS.blobHeader.dataSize, blob.length);
    });
    const headerLength = Buffer.alloc(4);
    headerLength.writeUInt32BE(header.length);
    return Buffer.concat([headerLength, header, blob]);
}

function encodePrimitiveBlock(elements: (OsmNode | OsmWay)[]): Uint8Array {
    // Index 0 of a string table is reserved.
    const strings = [...new Set(["", ...elements.flatMap(({ tags }) => listTags(tags).flat())])];
    const stringTable = encodeMessage((pbf) => {
        for (const text of strings) pbf.writeStringField(FIELDS.stringTable.strings, text);
    });
    const group = encodeMessage((pbf) => {
        for (const element of elements)
            pbf.writeBytesField(FIELDS.group[element.type], encodeElement(element, strings));
    });
    return encodeMessage((pbf) => {
        pbf.writeBytesField(FIELDS.primitiveBlock.stringTable, stringTable);
        pbf.writeBytesField(FIELDS.primitiveBlock.group, group);
    });
}

function encodeElement(element: OsmNode | OsmWay, strings: string[]): Uint8Array {
    const fields = FIELDS.element;
    const keyIndexes = listTags(element.tags).map(([key]) => strings.indexOf(key));
    const valueIndexes = listTags(element.tags).map(([, value]) => strings.indexOf(value));
    return encodeMessage((pbf) => {
        pbf.writePackedVarint(fields.keys, keyIndexes);
        pbf.writePackedVarint(fields.values, valueIndexes);
        if (element.type === "node") {
            pbf.writeSVarintField(fields.id, element.id);
            pbf.writeSVarintField(fields.lat, Math.round(element.lat * COORDINATE_UNITS_PER_DEGREE));
            pbf.writeSVarintField(fields.lon, Math.round(element.lon * COORDINATE_UNITS_PER_DEGREE));
        } else {
            const refDeltas = element.refs.map((nodeId, index) => nodeId - (element.refs[index - 1] ?? 0));
            pbf.writeVarintField(fields.id, element.id);
            pbf.writePackedSVarint(fields.refs, refDeltas);
        }
    });
}

function listTags(tags: OsmTags = {}): [string, string][] {
    return Object.entries(tags).map(([key, value = ""]) => [key, value]);
}
