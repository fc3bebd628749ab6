export const activity = {
    title: "Activity",
    name: {
        run: { morning: "Morning run", afternoon: "Afternoon run", evening: "Evening run", night: "Night run" },
        ride: { morning: "Morning ride", afternoon: "Afternoon ride", evening: "Evening ride", night: "Night ride" },
    },
    map: "Map of the route",
    missingTitle: "This activity was deleted",
    missingMessage: "Your other runs and rides are in History.",
};
