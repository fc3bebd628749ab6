export const challengeScreens = {};
