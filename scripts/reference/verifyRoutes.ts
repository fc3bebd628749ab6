// TODO: implement.
import type { Measurement } from "../measurements";

export async function verifyRoutes(_dataDirectory: string): Promise<Measurement[]> {
    return [];
}
