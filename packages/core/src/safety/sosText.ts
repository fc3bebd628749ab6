import type { LatLng } from "../geo/geometry";

/** Five decimals are about 1 m. Dispatchers and maps apps expect a decimal point in every locale. */
export function formatCoordinates({ lat, lng }: LatLng, separator = ", "): string {
    return `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;
}

/** Returns a link that opens the Google Maps app where it is installed, and its website elsewhere. */
export function buildMapsUrl(position: LatLng): string {
    return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(position, "%2C")}`;
}

/** The name keeps only its words, so that it cannot add a link or a line to a message that the server sends. */
export function buildLiveLinkText(displayName: string, url: string): string {
    const name = displayName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, " ").trim() || "a Lapwing user";
    return `SOS from ${name}. I may need help. See my live location: ${url}`;
}
