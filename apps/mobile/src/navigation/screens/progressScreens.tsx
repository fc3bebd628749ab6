import { FriendsScreen } from "../../features/friends/screens/FriendsScreen";
import { LeaderboardsScreen } from "../../features/leaderboards/screens/LeaderboardsScreen";
import { PlanScreen } from "../../features/plans/screens/PlanScreen";
import { PlansScreen } from "../../features/plans/screens/PlansScreen";
import { BadgesScreen } from "../../features/progress/screens/BadgesScreen";
import { defineScreen } from "../defineScreen";

export const progressScreens = {
    Leaderboards: defineScreen(LeaderboardsScreen, "leaderboards.title"),
    Friends: defineScreen(FriendsScreen, "friends.title"),
    Badges: defineScreen(BadgesScreen, "progress.badges.title"),
    Plans: defineScreen(PlansScreen, "plans.title"),
    Plan: defineScreen(PlanScreen, "plans.detailTitle"),
};
