export const share = {
    title: "Share",
    climb: "Climb",
    shareImage: "Share image",
    hideEnds: "Hide start and finish",
    endsHidden: "The image leaves out both ends of your route.",
    endsShown: "The image shows your whole route.",
    exportGpx: "Export GPX",
    gpxHint: "A file for other apps, with the exact start and finish.",
};
