// TODO: implement.
import type { ServerContext } from "../../context";
import type { AnalyzedActivity, OwnedActivity } from "../activities/activities.repository";

export async function completeChallenges(
    _context: ServerContext,
    _activity: AnalyzedActivity,
): Promise<{ id: string; title: string; xp: number }[]> {
    return [];
}

export async function reopenChallenges(_context: ServerContext, _activity: OwnedActivity): Promise<void> {}
