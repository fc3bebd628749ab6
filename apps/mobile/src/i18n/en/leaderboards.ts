export const leaderboards = {
    title: "Leaderboards",
    ownName: "{{name}} (you)",
};
