export const history = {
    filter: { label: "Filter by type", all: "All", run: "Runs", ride: "Rides" },
    emptyTitle: { all: "No activities yet", run: "No runs yet", ride: "No rides yet" },
    emptyMessage: "Everything you record lands here, with its route and figures.",
    start: "Start",
    monthTotals_one: "{{count}} activity · {{distance}}",
    monthTotals_other: "{{count}} activities · {{distance}}",
    notUploaded: "Not uploaded yet",
    rejected: "Only on this phone",
    downloading: "Looking for activities in your account…",
    downloadFailed: "Activities from another phone will appear here once we can reach Lapwing.",
};
