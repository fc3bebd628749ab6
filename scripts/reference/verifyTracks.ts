// TODO: implement.
import type { Measurement } from "../measurements";

export async function verifyTracks(_dataDirectory: string): Promise<Measurement[]> {
    return [];
}
