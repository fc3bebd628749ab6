import type { LatLng } from "@lapwing/core";
import { bisectLeft, sum } from "d3-array";
import type { OsmNode } from "./osmFile";

export type WayNode = LatLng & { id: number; isJunction: boolean };

/** The positions of the nodes that imported ways refer to. Typed arrays hold them, because a Map ends at 2^24 keys. */
export class NodeTable {
    /** Sorted, with one entry for each reference. A repeated id is a junction. */
    private readonly nodeIds: Float64Array;
    private readonly lats: Float64Array;
    private readonly lngs: Float64Array;

    constructor(referenceBatches: readonly Float64Array[]) {
        this.nodeIds = new Float64Array(sum(referenceBatches, (batch) => batch.length));
        let offset = 0;
        for (const batch of referenceBatches) {
            this.nodeIds.set(batch, offset);
            offset += batch.length;
        }
        this.nodeIds.sort();
        this.lats = new Float64Array(this.nodeIds.length).fill(NaN);
        this.lngs = new Float64Array(this.nodeIds.length);
    }

    /** Ignores a node that no way refers to. */
    setPosition({ id, lat, lon }: OsmNode): void {
        const index = bisectLeft(this.nodeIds, id);
        if (this.nodeIds[index] !== id) return;
        this.lats[index] = lat;
        this.lngs[index] = lon;
    }

    findNode(id: number): WayNode | null {
        const index = bisectLeft(this.nodeIds, id);
        const [lat = NaN, lng = NaN] = [this.lats[index], this.lngs[index]];
        return Number.isNaN(lat) ? null : { id, lat, lng, isJunction: this.nodeIds[index + 1] === id };
    }
}
