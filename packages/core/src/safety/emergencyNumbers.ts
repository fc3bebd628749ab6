import table from "./emergencyNumberTable.json" with { type: "json" };

export const EMERGENCY_SERVICES = ["general", "ambulance", "police", "fire", "mountainRescue"] as const;
type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

/** Numbers are strings, because some start with 0. */
type ServiceNumbers = Partial<Record<EmergencyService, string>>;

/** `primary` is the number for an injured athlete, and `primaryService` is who answers it. */
export type EmergencyNumbers = ServiceNumbers & { primary: string; primaryService: EmergencyService };

/** Mobile phones treat it as an emergency call on any network. */
const FALLBACK_NUMBER = "112";
/** Where no ambulance has a short number, the fire brigade is the rescue service. */
const PRIMARY_SERVICES = ["general", "ambulance", "fire"] as const;

const ROW_BY_CODE: Record<string, { numbers: ServiceNumbers }> = table;

/** A service without a number of its own gets the general one. An unknown country gets 112. */
export function getEmergencyNumbers(countryCode: string | null): EmergencyNumbers {
    const numbers = ROW_BY_CODE[countryCode?.trim().toUpperCase() ?? ""]?.numbers ?? {};
    const { general } = numbers;
    const primaryService = PRIMARY_SERVICES.find((service) => numbers[service]) ?? "general";
    return {
        ...(general && { ambulance: general, police: general, fire: general }),
        ...numbers,
        primary: numbers[primaryService] ?? FALLBACK_NUMBER,
        primaryService,
    };
}
