import type { ActivityType, TrackPoint } from "./track";

const GPX_TYPES: Record<ActivityType, string> = { run: "running", ride: "cycling" };

function formatTrackPoint({ t, lat, lng, altM }: TrackPoint): string {
    const elevation = altM === null ? "" : `<ele>${altM.toFixed(1)}</ele>`;
    const time = `<time>${new Date(t).toISOString()}</time>`;
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${elevation}${time}</trkpt>`;
}

/** Returns a GPX 1.1 document with one segment per span, so that no reader draws a pause as travelled. */
export function buildGpx(type: ActivityType, spans: readonly (readonly TrackPoint[])[]): string {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Lapwing" xmlns="http://www.topografix.com/GPX/1/1">',
        `<trk><type>${GPX_TYPES[type]}</type>`,
        ...spans.map((span) => `<trkseg>\n${span.map(formatTrackPoint).join("\n")}\n</trkseg>`),
        "</trk>",
        "</gpx>\n",
    ].join("\n");
}
