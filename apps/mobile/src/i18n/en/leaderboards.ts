export const leaderboards = {
    title: "Leaderboards",
};
