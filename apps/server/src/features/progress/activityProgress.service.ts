// TODO: implement.
import type { ServerContext } from "../../context";
import type { AnalyzedActivity, OwnedActivity } from "../activities/activities.repository";

export async function awardProgress(
    _context: ServerContext,
    _activity: AnalyzedActivity,
    _results: { completedChallenges: { id: string; title: string; xp: number }[]; hasClaimedSegment: boolean },
): Promise<void> {}

export async function revertProgress(_context: ServerContext, _activity: OwnedActivity): Promise<void> {}
