import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema } from "../api/schemas";
import { PLAN_CODES } from "./plans";

const trainingPlanSchema = z.object({ code: z.enum(PLAN_CODES), doneSessionIndexes: z.array(z.int()) });
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;

export const plansContracts = defineContracts({
    getTrainingPlan: {
        method: "get",
        path: "/training-plan",
        summary: "Read the training plan that the caller follows",
        response: z.object({ plan: trainingPlanSchema.nullable() }),
    },
    startTrainingPlan: {
        method: "put",
        path: "/training-plan",
        summary: "Follow a training plan. It replaces a different plan, and leaves the same plan unchanged",
        body: trainingPlanSchema.pick({ code: true }),
        response: emptySchema,
    },
    leaveTrainingPlan: {
        method: "delete",
        path: "/training-plan",
        summary: "Leave the training plan and discard its completed sessions",
        response: emptySchema,
    },
});
