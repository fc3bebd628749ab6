import type { routeContracts } from "@lapwing/core";
import type { PeriodicTask, ServerContext } from "../context";
import type { RouteHandlers } from "../http/routeHandlers";
import { accountTasks } from "./account/account.jobs";
import { createAccountRoutes } from "./account/account.routes";
import { createActivitiesRoutes } from "./activities/activities.routes";
import { authTasks } from "./auth/auth.jobs";
import { createAuthRoutes } from "./auth/auth.routes";
import { createChallengesRoutes } from "./challenges/challenges.routes";
import { createCommunityRoutes } from "./community/community.routes";
import { createContactsRoutes } from "./contacts/contacts.routes";
import { createDuelsRoutes } from "./duels/duels.routes";
import { createEventsRoutes } from "./events/events.routes";
import { createFriendsRoutes } from "./friends/friends.routes";
import { createLeaderboardsRoutes } from "./leaderboards/leaderboards.routes";
import { liveLocationTasks } from "./liveLocation/liveLocation.jobs";
import { createLiveLocationRoutes } from "./liveLocation/liveLocation.routes";
import { mediaTasks } from "./media/media.jobs";
import { createMediaRoutes } from "./media/media.routes";
import { createPlansRoutes } from "./plans/plans.routes";
import { createProfileRoutes } from "./profile/profile.routes";
import { createProgressRoutes } from "./progress/progress.routes";
import { pushTasks } from "./push/push.jobs";
import { createPushRoutes } from "./push/push.routes";
import { createSegmentsRoutes } from "./segments/segments.routes";
import { shopTasks } from "./shop/shop.jobs";
import { createShopRoutes } from "./shop/shop.routes";
import { createSystemRoutes } from "./system/system.routes";

export function createRouteHandlers(context: ServerContext): RouteHandlers<typeof routeContracts> {
    return {
        ...createSystemRoutes(context),
        ...createAuthRoutes(context),
        ...createProfileRoutes(context),
        ...createContactsRoutes(context),
        ...createActivitiesRoutes(context),
        ...createShopRoutes(context),
        ...createChallengesRoutes(context),
        ...createSegmentsRoutes(context),
        ...createProgressRoutes(context),
        ...createPlansRoutes(context),
        ...createLeaderboardsRoutes(context),
        ...createFriendsRoutes(context),
        ...createDuelsRoutes(context),
        ...createPushRoutes(context),
        ...createEventsRoutes(context),
        ...createCommunityRoutes(context),
        ...createMediaRoutes(context),
        ...createLiveLocationRoutes(context),
        ...createAccountRoutes(context),
    };
}

export const periodicTasks: Record<string, PeriodicTask> = {
    ...authTasks,
    ...liveLocationTasks,
    ...shopTasks,
    ...pushTasks,
    ...mediaTasks,
    ...accountTasks,
};
