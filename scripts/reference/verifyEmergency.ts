// TODO: implement.
import type { Measurement } from "../measurements";

export async function verifyEmergency(_dataDirectory: string): Promise<Measurement[]> {
    return [];
}
