import { DuelScreen } from "../../features/duels/screens/DuelScreen";
import { DuelsScreen } from "../../features/duels/screens/DuelsScreen";
import { NewDuelScreen } from "../../features/duels/screens/NewDuelScreen";
import { GhostRaceScreen } from "../../features/ghost/screens/GhostRaceScreen";
import { GhostScreen } from "../../features/ghost/screens/GhostScreen";
import { GhostsScreen } from "../../features/ghost/screens/GhostsScreen";
import { SosButton } from "../../features/sos/components/SosButton";
import { SprintRaceScreen } from "../../features/sprint/screens/SprintRaceScreen";
import { SprintScreen } from "../../features/sprint/screens/SprintScreen";
import { defineScreen } from "../defineScreen";

const SOS_HEADER = { headerRight: () => <SosButton /> };

export const raceScreens = {
    Duels: defineScreen(DuelsScreen, "duels.title"),
    NewDuel: defineScreen(NewDuelScreen, "duels.newDuel"),
    Duel: defineScreen(DuelScreen, "duels.duel", SOS_HEADER),
    Sprint: defineScreen(SprintScreen, "race.sprint.title"),
    SprintRace: defineScreen(SprintRaceScreen, "race.sprint.title", SOS_HEADER),
    Ghosts: defineScreen(GhostsScreen, "race.ghost.title"),
    Ghost: defineScreen(GhostScreen, "race.ghost.title"),
    GhostRace: defineScreen(GhostRaceScreen, "race.ghost.title", SOS_HEADER),
};
