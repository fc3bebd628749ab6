export const leaderboards = {
    title: "Leaderboards",
    ownName: "{{name}} (you)",
    periodLabel: "Period",
    periods: { week: "Weekly", month: "Monthly", allTime: "All-time" },
    scopeLabel: "Athletes",
    scopes: { friends: "Friends", all: "All" },
    emptyTitle: "No XP here yet",
    emptyMessage: "Record a run or a ride to take the lead.",
    findFriends: "Find friends",
};
