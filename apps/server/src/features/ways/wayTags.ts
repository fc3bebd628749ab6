import type { Tables } from "../../database/tables";
import type { OsmTags } from "./osmFile";

/** The imported values of `highway`, with their cost factors. Any other, such as `motorway` or `trunk`, is left out. */
const COST_FACTORS = new Map(
    Object.entries({
        path: 0.8,
        track: 0.8,
        cycleway: 0.8,
        footway: 0.9,
        pedestrian: 1,
        bridleway: 1,
        living_street: 1,
        residential: 1,
        unclassified: 1.1,
        tertiary: 1.3,
        tertiary_link: 1.3,
        service: 1.5,
        secondary: 1.8,
        secondary_link: 1.8,
        primary: 2.5,
        primary_link: 2.5,
        steps: 3,
    }),
);
/** A road tunnel is unsafe on foot whatever its tags say. These may use one, at a cost, as it has no GPS signal. */
const UNDERPASS_HIGHWAYS = new Set(["path", "track", "cycleway", "footway", "pedestrian", "steps"]);
const UNDERPASS_COST_FACTOR = 5;

const PUBLIC_ACCESS = new Set(["yes", "designated", "official", "permissive", "destination", "unknown"]);
/** Walking on these depends on the country, so it must be tagged. */
const NON_WALKING_HIGHWAYS = new Set(["cycleway", "bridleway"]);
const NON_CYCLING_HIGHWAYS = new Set(["footway", "pedestrian", "bridleway", "steps"]);
const PREMISES_SERVICES = new Set(["driveway", "parking_aisle", "drive-through"]);

type WayAttributes = Pick<Tables["waySections"], "name" | "costFactor" | "bicycleDirection">;

/** Returns null for a way that is not a public road or path open to walkers. */
export function getWayAttributes(tags: OsmTags = {}): WayAttributes | null {
    const { highway = "" } = tags;
    const costFactor = COST_FACTORS.get(highway);
    if (costFactor === undefined || !isOpenToWalkers(tags)) return null;
    const isUnsuitable =
        tags.motorroad === "yes" ||
        tags.area === "yes" ||
        tags.indoor === "yes" ||
        (tags.tunnel === "yes" && !UNDERPASS_HIGHWAYS.has(highway)) ||
        PREMISES_SERVICES.has(tags.service ?? "") ||
        /alpine|demanding/.test(tags.sac_scale ?? "");
    if (isUnsuitable) return null;
    return {
        name: tags.name ?? tags.ref ?? null,
        costFactor: tags.tunnel === "yes" ? UNDERPASS_COST_FACTOR : costFactor,
        bicycleDirection: getBicycleDirection(tags),
    };
}

/** Returns whether a node blocks walkers, as a private gate does. */
export function isClosedBarrier(tags: OsmTags = {}): boolean {
    return tags.barrier !== undefined && !isOpenToWalkers(tags);
}

function isOpenToWalkers({ highway = "", access = "yes", foot }: OsmTags): boolean {
    return access !== "private" && PUBLIC_ACCESS.has(foot ?? (NON_WALKING_HIGHWAYS.has(highway) ? "no" : access));
}

function getBicycleDirection(tags: OsmTags): WayAttributes["bicycleDirection"] {
    const { highway = "", access = "yes", vehicle = access, bicycle, junction } = tags;
    const isFootpath = NON_CYCLING_HIGHWAYS.has(highway) || tags.sac_scale === "mountain_hiking";
    if (!PUBLIC_ACCESS.has(bicycle ?? (isFootpath ? "no" : vehicle))) return "none";
    const oneway = tags["oneway:bicycle"] ?? tags.oneway ?? (junction === "roundabout" ? "yes" : "no");
    if (oneway === "-1") return "backward";
    return oneway === "no" ? "both" : "forward";
}
