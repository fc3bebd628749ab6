import type { z } from "zod";
import { accountContracts } from "../account/account.contracts";
import { authContracts } from "../account/auth.contracts";
import { profileContracts } from "../account/profile.contracts";
import { challengesContracts } from "../challenges/challenges.contracts";
import { communityContracts } from "../community/community.contracts";
import { mediaContracts } from "../community/media.contracts";
import { eventsContracts } from "../events/events.contracts";
import { friendsContracts } from "../friends/friends.contracts";
import { leaderboardsContracts } from "../progress/leaderboards.contracts";
import { plansContracts } from "../progress/plans.contracts";
import { progressContracts } from "../progress/progress.contracts";
import { duelsContracts } from "../racing/duels.contracts";
import { pushContracts } from "../racing/push.contracts";
import { contactsContracts } from "../safety/contacts.contracts";
import { liveLocationContracts } from "../safety/liveLocation.contracts";
import { segmentsContracts } from "../segments/segments.contracts";
import { shopContracts } from "../shop/shop.contracts";
import { activitiesContracts } from "../track/activities.contracts";
import { systemContracts } from "./system.contracts";
import type { ContractInput } from "./contract";

/** Every HTTP route. It drives the server's validation, the OpenAPI document and the app's client. */
export const routeContracts = {
    ...systemContracts,
    ...authContracts,
    ...profileContracts,
    ...contactsContracts,
    ...activitiesContracts,
    ...shopContracts,
    ...challengesContracts,
    ...segmentsContracts,
    ...progressContracts,
    ...plansContracts,
    ...leaderboardsContracts,
    ...friendsContracts,
    ...duelsContracts,
    ...pushContracts,
    ...eventsContracts,
    ...communityContracts,
    ...mediaContracts,
    ...liveLocationContracts,
    ...accountContracts,
};

export type RouteName = keyof typeof routeContracts;
export type RouteInput<Name extends RouteName> = ContractInput<(typeof routeContracts)[Name]>;
export type RouteOutput<Name extends RouteName> = z.output<(typeof routeContracts)[Name]["response"]>;
