import type { ServerContext } from "../../context";
import { completeChallenges, reopenChallenges } from "../challenges/challengeCompletion.service";
import { awardProgress, revertProgress } from "../progress/activityProgress.service";
import { recordSegmentEfforts, removeSegmentEfforts } from "../segments/segmentEfforts.service";
import type { AnalyzedActivity, OwnedActivity } from "./activities.repository";

/** Applies what a ranked activity earns. `context.database` is the upload's transaction, holding the user's lock. */
export async function applyActivityEffects(context: ServerContext, activity: AnalyzedActivity): Promise<void> {
    const completedChallenges = await completeChallenges(context, activity);
    const { hasClaimedSegment } = await recordSegmentEfforts(context, activity);
    await awardProgress(context, activity, { completedChallenges, hasClaimedSegment });
}

/** Takes back what `applyActivityEffects` gave, in the deletion's transaction and before the row is deleted. */
export async function revertActivityEffects(context: ServerContext, activity: OwnedActivity): Promise<void> {
    await reopenChallenges(context, activity);
    await removeSegmentEfforts(context, activity);
    await revertProgress(context, activity);
}
