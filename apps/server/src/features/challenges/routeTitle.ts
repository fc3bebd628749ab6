import { groupSort, sum } from "d3-array";
import type { PlannedRoute } from "./routePlanner";

const UNNAMED_WAYS_NAME = "Local paths";

/** Names a route after the way that it follows longest, skipping a title that is in `usedTitles`. */
export function chooseRouteTitle({ sections, isLoop }: PlannedRoute, usedTitles: ReadonlySet<string>): string {
    const wayNames = groupSort(
        [...sections].filter((section) => section.name),
        (namedSections) => -sum(namedSections, (section) => section.lengthM),
        (section) => section.name,
    );
    const titles = (wayNames.length > 0 ? wayNames : [UNNAMED_WAYS_NAME]).map(
        (name) => `${name} ${isLoop ? "loop" : "route"}`,
    );
    return titles.find((title) => !usedTitles.has(title)) ?? `${titles[0]} ${usedTitles.size + 1}`;
}
