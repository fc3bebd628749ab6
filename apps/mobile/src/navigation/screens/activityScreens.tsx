import { ActivityScreen } from "../../features/activity/screens/ActivityScreen";
import { defineScreen } from "../defineScreen";

export const activityScreens = {
    Activity: defineScreen(ActivityScreen, "activity.title"),
};
