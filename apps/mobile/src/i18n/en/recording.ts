export const recording = {
    title: "Record",
    notificationTitle: "Lapwing is using GPS",
    notificationBody: "It stops when you finish recording or sharing.",
    map: "Live map of your route",
    typeChoice: "Activity type",
    start: { run: "Start run", ride: "Start ride" },
    inProgress: { run: "Run in progress", ride: "Ride in progress" },
    pause: "Pause",
    resume: "Resume",
    finish: "Finish",
    paused: "Paused",
    autoPaused: "Auto-paused",
    live: "Live",
    gps: { searching: "Finding GPS", good: "GPS good", weak: "GPS weak", lost: "GPS lost" },
    storageFailure:
        "Your phone isn't saving this activity. Free up some space and keep Lapwing open. We'll keep trying.",
    access: {
        undetermined: {
            title: "Allow location to record",
            message: "Lapwing needs your location to map and measure your activity.",
            action: "Allow location",
        },
        denied: {
            title: "Location is off for Lapwing",
            message: "Recording needs your location. Allow it in your phone's settings.",
            action: "Open settings",
        },
        approximate: {
            title: "Precise location is off",
            message: "An approximate location can't measure a route. Turn on precise location for Lapwing.",
            action: "Open settings",
        },
        serviceDisabled: {
            title: "Your phone's location is off",
            message: "Turn on location in your phone's settings to record.",
            action: "Open settings",
        },
        foregroundOnly: "Recording stops when your screen locks. Allow location “Always” to record from your pocket.",
    },
    finishDialog: {
        title: "Finish and save?",
        message: "You've covered {{distance}}.",
        save: "Save activity",
        keepGoing: "Keep going",
    },
    discard: "Discard",
    tooShort: {
        title: "Too short to save",
        message: "An activity needs at least {{minLength}}. Keep going, or discard it.",
    },
    recovery: {
        title: { run: "You have an unfinished run", ride: "You have an unfinished ride" },
        message: "Started {{startTime}}. Lapwing was closed, and kept the {{distance}} you had covered.",
        save: "Save now",
        discardTitle: "Discard this activity?",
        discardMessage: "Its route and figures will be gone for good.",
    },
};
