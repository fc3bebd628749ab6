/** The first is the demo account. The others are its friends and rivals. */
export const DEMO_ATHLETE_NAMES = [
    "Ana Ribeiro",
    "Ben Okafor",
    "Chloé Martin",
    "Daniel Weber",
    "Emi Tanaka",
    "Farid Haddad",
] as const;

export function getTestEmail(displayName: string): string {
    return `${displayName
        .normalize("NFD")
        .toLowerCase()
        .replace(/\s+/g, ".")
        .replace(/[^\p{L}\p{N}.]/gu, "")}@example.com`;
}
