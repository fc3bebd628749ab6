import { LeaderboardsScreen } from "../../features/leaderboards/screens/LeaderboardsScreen";
import { FriendsScreen } from "../../features/friends/screens/FriendsScreen";
import { defineScreen } from "../defineScreen";

export const progressScreens = {
    Leaderboards: defineScreen(LeaderboardsScreen, "leaderboards.title"),
    Friends: defineScreen(FriendsScreen, "friends.title"),
};
