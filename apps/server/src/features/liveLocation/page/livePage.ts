import {
    buildMapsUrl,
    findCountryCode,
    formatCoordinates,
    getCountryName,
    getEmergencyNumbers,
    STALE_POSITION_AGE_MS,
    type SosFix,
    type Units,
} from "@lapwing/core";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import escapeHtml from "escape-html";
import type { LiveShare } from "../liveShares.repository";
import { renderDocument } from "./document";
import { formatLength, renderTrailMap } from "./trailMap";

function renderLink(label: string, url: string, className = ""): string {
    return `<a class="button ${className}" href="${escapeHtml(url)}">${label}</a>`;
}

function renderStatus(position: SosFix | undefined, nowMs: number): string {
    if (!position) return `<p class="warning"><b>No position yet</b>It will appear here once their phone finds it.</p>`;
    const age = formatDistanceStrict(position.t, nowMs, { roundingMethod: "floor" });
    return nowMs - position.t < STALE_POSITION_AGE_MS
        ? `<p class="current">Live · updated ${age} ago</p>`
        : `<p class="warning"><b>Last update ${age} ago</b>Their phone may have lost signal or power, and they may have moved since.</p>`;
}

function renderPositionCard(position: SosFix, units: Units): string {
    const query = formatCoordinates(position, ",");
    const accuracy =
        position.accuracyM === null ? "Accuracy unknown" : `Accurate to ${formatLength(position.accuracyM, units)}`;
    return `<section class="card">
<div>
<h2>Latitude, longitude</h2>
<p class="coordinates">${formatCoordinates(position)}</p>
<p class="caption">${accuracy}</p>
</div>
<div class="buttons">
${renderLink("Google Maps", buildMapsUrl(position))}
${renderLink("Apple Maps", `https://maps.apple.com/?ll=${query}&q=SOS`)}
${renderLink("Another maps app", `geo:${query}?q=${query}`, "outlined")}
</div>
</section>`;
}

function renderEmergencyCard(position: SosFix | undefined): string {
    const countryCode = position && findCountryCode(position);
    if (!countryCode) {
        return `<section class="card">
<h2>If you can't reach them</h2>
<p>Call your local emergency number, and say where you think they are.</p>
</section>`;
    }
    const countryName = escapeHtml(getCountryName(countryCode));
    const { primary } = getEmergencyNumbers(countryCode);
    return `<section class="card">
<div>
<h2>If you can't reach them</h2>
<p>The emergency number where they are (${countryName}) is <b>${primary}</b>.</p>
</div>
${renderLink(`Call ${primary}`, `tel:${primary}`, "call")}
<p class="caption">In another country? Call your own emergency number, and give them the position above.</p>
</section>`;
}

export function renderLivePage(share: LiveShare, positions: SosFix[], nowMs: number): string {
    const position = positions.at(-1);
    // A share can start from a fix that is days old, which is no part of this trail.
    const trail = positions.filter(({ t }) => share.startedAt.getTime() - t < STALE_POSITION_AGE_MS);
    const name = escapeHtml(share.displayName || "Your contact");
    const remainingTime = formatDistanceStrict(share.expiresAt, nowMs, { unit: "minute", roundingMethod: "ceil" });
    const sections = [
        `<section><h1><bdi>${name}</bdi> may need help</h1>${renderStatus(position, nowMs)}</section>`,
        ...(position ? [renderTrailMap(trail, position, share.units), renderPositionCard(position, share.units)] : []),
        renderEmergencyCard(position),
        `<p class="caption">This page refreshes itself. Sharing ends in ${remainingTime}.</p>`,
    ];
    return renderDocument(sections, { isLive: true });
}

/** It is the same for a stopped, an expired and an unknown link. */
export function renderEndedPage(): string {
    const section = `<section class="card">
<div>
<h1>This link has ended</h1>
<p>A live location lasts 1 hour, or until it is stopped.</p>
</div>
<p>If you are still worried, call the person who sent it. If you can't reach them, call your local emergency number.</p>
</section>`;
    return renderDocument([section], { isLive: false });
}
