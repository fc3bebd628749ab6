import { ChallengeScreen } from "../../features/challenges/screens/ChallengeScreen";
import { defineScreen } from "../defineScreen";

export const challengeScreens = {
    Challenge: defineScreen(ChallengeScreen, "challenges.title"),
};
