export const home = {
    greeting: "Ready, {{name}}?",
    startHint: "Record a run or a ride.",
    start: "Start",
    thisWeek: "This week",
    totalDistance: "Covered",
    totalClimb: "Climbed",
    activityCount_one: "{{count}} activity",
    activityCount_other: "{{count}} activities",
    weekChart: "Distance per day this week",
};
