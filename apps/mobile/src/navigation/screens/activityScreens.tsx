import { ActivityScreen } from "../../features/activity/screens/ActivityScreen";
import { ReplayScreen } from "../../features/activity/screens/ReplayScreen";
import { ShareScreen } from "../../features/share/screens/ShareScreen";
import { defineScreen } from "../defineScreen";

export const activityScreens = {
    Activity: defineScreen(ActivityScreen, "activity.title"),
    Replay: defineScreen(ReplayScreen, "activity.replay.title"),
    Share: defineScreen(ShareScreen, "share.title"),
};
