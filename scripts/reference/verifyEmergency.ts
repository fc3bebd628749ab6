import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { findCountryCode, getEmergencyNumbers, resolveEmergencyCountry, type LatLng } from "@lapwing/core";
import type { Measurement } from "../measurements";

type ReferenceLocation = LatLng & { countryCode: string; nearBorder: boolean };
type ReferenceCountry = {
    sources: Record<string, { general?: string[]; ambulance?: string[] }>;
    conflict: boolean;
    derived: { confidence: string };
};

function measureShare<Item>(
    name: string,
    items: Item[],
    isCorrect: (item: Item) => boolean,
    min?: number,
): Measurement {
    const value = (100 * items.filter(isCorrect).length) / items.length;
    return { name: `${name} (of ${items.length})`, value, unit: "%", min };
}

function hasCorrectCountry(location: ReferenceLocation): boolean {
    return findCountryCode(location) === location.countryCode;
}

function hasCorrectNumberOffered({ lat, lng, countryCode }: ReferenceLocation): boolean {
    const country = resolveEmergencyCountry({
        pickedCountryCode: null,
        override: null,
        fix: { lat, lng, t: 0, accuracyM: null },
        regionCode: null,
        nowMs: 0,
    });
    return [country, ...country.alternatives].some(
        (offer) => getEmergencyNumbers(offer.countryCode).primary === getEmergencyNumbers(countryCode).primary,
    );
}

/** Counts the sources that list the primary number as the general or the ambulance number. */
function countAgreeingSources([countryCode, { sources }]: [string, ReferenceCountry]): number {
    const { primary } = getEmergencyNumbers(countryCode);
    return Object.values(sources).filter(({ general = [], ambulance = [] }) =>
        [...general, ...ambulance].includes(primary),
    ).length;
}

export async function verifyEmergency(dataDirectory: string): Promise<Measurement[]> {
    const readJson = async <Content>(fileName: string): Promise<Content> =>
        JSON.parse(await readFile(join(dataDirectory, fileName), "utf8")) as Content;
    const locations = await readJson<ReferenceLocation[]>("country-locations.json");
    const borderLocations = locations.filter(({ nearBorder }) => nearBorder);
    const { countries } = await readJson<{ countries: Record<string, ReferenceCountry> }>(
        "emergency-number-sources.json",
    );
    const rows = Object.entries(countries);
    const supportedRows = rows.filter(([, { conflict, derived }]) => !conflict && derived.confidence === "high");
    return [
        measureShare("Country: correct", locations, hasCorrectCountry, 99.2),
        measureShare("Country: correct near a border", borderLocations, hasCorrectCountry, 98.5),
        measureShare("SOS sheet: offers the correct number", locations, hasCorrectNumberOffered),
        measureShare(
            "Number: in 2 sources, if well supported",
            supportedRows,
            (row) => countAgreeingSources(row) >= 2,
            100,
        ),
        measureShare("Number: in at least 1 source", rows, (row) => countAgreeingSources(row) >= 1),
    ];
}
