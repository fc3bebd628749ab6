import { EventScreen } from "../../features/events/screens/EventScreen";
import { EventsScreen } from "../../features/events/screens/EventsScreen";
import { defineScreen } from "../defineScreen";

export const eventScreens = {
    Events: defineScreen(EventsScreen, "events.title"),
    Event: defineScreen(EventScreen, "events.detailTitle"),
};
