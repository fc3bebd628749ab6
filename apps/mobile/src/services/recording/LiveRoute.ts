import { simplifyPath, type LatLng } from "@lapwing/core";

const MAX_VERTEX_COUNT = 800;

/** The line on the live map. It is simplified whenever it fills, so drawing it costs the same at any length. */
export class LiveRoute {
    private paths: LatLng[][] = [];
    private vertexCount = 0;

    addPosition({ lat, lng }: LatLng, isPathStart: boolean): void {
        if (isPathStart) this.paths.push([]);
        this.paths.at(-1)?.push({ lat, lng });
        if (++this.vertexCount < MAX_VERTEX_COUNT + 4 * this.paths.length) return;
        this.paths = this.paths.map((path) => simplifyPath(path, path.length / 2));
        this.vertexCount = this.paths.reduce((count, path) => count + path.length, 0);
    }

    /** Returns a snapshot that later positions do not change. */
    getPaths(): LatLng[][] {
        return this.paths.map((path, index) => (index === this.paths.length - 1 ? path.slice() : path));
    }
}
