import { findPlanSession, type PlanCode, type TrainingPlan } from "@lapwing/core";
import { sql } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { OwnedActivity } from "../activities/activities.repository";
import { lockUser } from "../profile/users.repository";

export function findTrainingPlan(
    database: Database,
    userId: string,
): Promise<(TrainingPlan & { startedAt: Date }) | undefined> {
    const doneSessionIndexes = sql<number[]>`array(
        SELECT session_index FROM plan_sessions WHERE user_id = ${userId} ORDER BY session_index
    )`;
    return database
        .selectFrom("trainingPlans")
        .select(["code", "startedAt", doneSessionIndexes.as("doneSessionIndexes")])
        .where("userId", "=", userId)
        .executeTakeFirst();
}

/** A null `code` leaves the plan. The code of the current plan changes nothing, so a repeated request loses nothing. */
export async function setTrainingPlan(
    { database, clock }: ServerContext,
    userId: string,
    code: PlanCode | null,
): Promise<void> {
    await database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        if ((await findTrainingPlan(transaction, userId))?.code === code) return;
        await transaction.deleteFrom("trainingPlans").where("userId", "=", userId).execute();
        if (!code) return;
        await transaction
            .insertInto("trainingPlans")
            .values({ userId, code, startedAt: new Date(clock.now()) })
            .execute();
    });
}

/** Completes at most one session. An activity that ended before the plan started completes none. */
export async function completePlanSession(
    transaction: Database,
    { id, userId, type, stats, endedAtMs }: OwnedActivity,
): Promise<void> {
    const plan = await findTrainingPlan(transaction, userId);
    if (!plan || endedAtMs < plan.startedAt.getTime()) return;
    const session = findPlanSession(plan.code, plan.doneSessionIndexes, { type, distanceM: stats.distanceM });
    if (!session) return;
    await transaction
        .insertInto("planSessions")
        .values({ userId, sessionIndex: session.index, activityId: id })
        .execute();
}
