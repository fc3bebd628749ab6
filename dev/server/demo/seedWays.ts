import type { OsmNode, OsmTags, OsmWay } from "@lapwing/server/features/ways/osmFile";
import { getGridPosition } from "../../shared/demoTown";
import { encodeOsmPbf, type OsmExtract } from "../ways/encodeOsmPbf";
import { importExtract } from "../ways/importExtract";
import type { DemoWorld } from "./demoWorld";

/** Each names one street that runs north and one that runs east. The middle name crosses the town center. */
const STREET_NAMES = `Heath Quarry Beacon Windmill Orchard Meadow Hawthorn Brewery Foundry Canal Station Chestnut Linden
    College Museum Theatre Castle Abbey Chapel Guildhall Market Fountain Garden Park Lake Willow Mill Bridge Ferry Harbour
    Tannery Granary Vineyard Maple Birch Alder Heron Kestrel Fox Forest Ridge`.split(/\s+/);
const CENTER_INDEX = Math.floor(STREET_NAMES.length / 2);

const STREET_KINDS = {
    main: { highway: "tertiary", north: "Avenue", east: "Road" },
    side: { highway: "residential", north: "Street", east: "Lane" },
    footpath: { highway: "footway", north: "Walk", east: "Path" },
};

function getStreetTags(index: number, heading: "north" | "east"): OsmTags {
    const minorKind = index % 7 === 2 ? STREET_KINDS.footpath : STREET_KINDS.side;
    const kind = index % 4 === 0 ? STREET_KINDS.main : minorKind;
    return { highway: kind.highway, name: `${STREET_NAMES[index]} ${kind[heading]}` };
}

function buildTownExtract(): OsmExtract {
    const indexes = [...STREET_NAMES.keys()];
    // Negative ids cannot collide with those of a real extract in the same database.
    const getNodeId = (column: number, row: number): number => -1 - column * indexes.length - row;
    const nodes = indexes.flatMap((column) =>
        indexes.map((row): OsmNode => {
            const { lat, lng } = getGridPosition(column - CENTER_INDEX, row - CENTER_INDEX);
            return { type: "node", id: getNodeId(column, row), lat, lon: lng };
        }),
    );
    const ways = indexes
        .flatMap((index) => [
            { refs: indexes.map((row) => getNodeId(index, row)), tags: getStreetTags(index, "north") },
            { refs: indexes.map((column) => getNodeId(column, index)), tags: getStreetTags(index, "east") },
        ])
        .map((way, index): OsmWay => ({ ...way, type: "way", id: -1 - index }));
    return { nodes, ways };
}

export async function seedWays({ backend }: Pick<DemoWorld, "backend">): Promise<void> {
    await importExtract(backend.database, encodeOsmPbf(buildTownExtract()));
}
