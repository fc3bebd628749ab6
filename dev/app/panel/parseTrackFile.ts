import type { LatLng, TrackPoint } from "@lapwing/core";
import { gpx } from "@tmcw/togeojson";

/** `points` is set when the file has timestamps. */
export type PlayableRoute = { title: string; path: readonly LatLng[]; points?: TrackPoint[] };

/** Reads a GPX file, or JSON with a `points` array of track points. @throws when it holds no route. */
export async function parseTrackFile(file: File): Promise<PlayableRoute> {
    const text = (await file.text()).trim();
    const points = /\.json$/i.test(file.name)
        ? ((JSON.parse(text) as { points?: TrackPoint[] }).points ?? [])
        : parseGpx(text);
    if (points.length < 2) throw new Error(`fileName=${file.name} holds no track or route`);
    return { title: file.name, path: points, points: points.every(({ t }) => Number.isFinite(t)) ? points : undefined };
}

function parseGpx(text: string): TrackPoint[] {
    return gpx(new DOMParser().parseFromString(text, "text/xml")).features.flatMap(({ geometry, properties }) => {
        if (geometry.type !== "LineString" && geometry.type !== "MultiLineString") return [];
        const coordinates = geometry.type === "LineString" ? geometry.coordinates : geometry.coordinates.flat();
        const times = [properties?.coordinateProperties?.times].flat(2) as string[];
        return coordinates.map(([lng = 0, lat = 0, altM = null], index) => ({
            t: Date.parse(times[index] ?? ""),
            lat,
            lng,
            altM,
            accuracyM: null,
            speedMps: null,
        }));
    });
}
