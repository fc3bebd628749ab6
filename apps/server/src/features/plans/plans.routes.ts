import type { plansContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { findTrainingPlan, setTrainingPlan } from "./plans.service";

export function createPlansRoutes(context: ServerContext): RouteHandlers<typeof plansContracts> {
    return {
        getTrainingPlan: async ({ userId }) => ({ plan: (await findTrainingPlan(context.database, userId)) ?? null }),
        async startTrainingPlan({ userId, body }) {
            await setTrainingPlan(context, userId, body.code);
            return {};
        },
        async leaveTrainingPlan({ userId }) {
            await setTrainingPlan(context, userId, null);
            return {};
        },
    };
}
