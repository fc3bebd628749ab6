import { activity } from "./activity";
import { alarm } from "./alarm";
import { challenges } from "./challenges";
import { checkout } from "./checkout";
import { common } from "./common";
import { community } from "./community";
import { contacts } from "./contacts";
import { duels } from "./duels";
import { events } from "./events";
import { friends } from "./friends";
import { history } from "./history";
import { home } from "./home";
import { leaderboards } from "./leaderboards";
import { onboarding } from "./onboarding";
import { orders } from "./orders";
import { plans } from "./plans";
import { progress } from "./progress";
import { race } from "./race";
import { recording } from "./recording";
import { segments } from "./segments";
import { settings } from "./settings";
import { share } from "./share";
import { shop } from "./shop";
import { sos } from "./sos";
import { stats } from "./stats";
import { units } from "./units";

export const en = {
    activity,
    alarm,
    challenges,
    checkout,
    common,
    community,
    contacts,
    duels,
    events,
    friends,
    history,
    home,
    leaderboards,
    onboarding,
    orders,
    plans,
    progress,
    race,
    recording,
    segments,
    settings,
    share,
    shop,
    sos,
    stats,
    units,
};
