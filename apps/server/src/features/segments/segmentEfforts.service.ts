// TODO: implement.
import type { ServerContext } from "../../context";
import type { AnalyzedActivity, OwnedActivity } from "../activities/activities.repository";

export async function recordSegmentEfforts(
    _context: ServerContext,
    _activity: AnalyzedActivity,
): Promise<{ hasClaimedSegment: boolean }> {
    return { hasClaimedSegment: false };
}

export async function removeSegmentEfforts(_context: ServerContext, _activity: OwnedActivity): Promise<void> {}
