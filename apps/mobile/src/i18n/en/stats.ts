export const stats = {
    distance: "Distance",
    time: "Time",
    movingTime: "Moving time",
    elapsedTime: "Elapsed time",
    pace: "Pace",
    speed: "Speed",
    avgSpeed: "Avg speed",
    maxSpeed: "Max speed",
    elevationGain: "Elevation gain",
    cadence: "Cadence",
    sharpestTurn: "Sharpest turn",
};
