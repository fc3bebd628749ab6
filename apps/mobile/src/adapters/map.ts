import type { LatLng } from "@lapwing/core";

export type MapLine = { id: string; path: readonly LatLng[]; color: string; isDashed?: boolean };

export type MapMarker = {
    id: string;
    position: LatLng;
    color: string;
    /** One or two characters drawn inside the marker. */
    label?: string;
};

/** A map view fills its parent. */
export type MapViewProps = {
    lines: readonly MapLine[];
    markers: readonly MapMarker[];
    /** Kept in the center when set. Otherwise the view fits the lines, or the markers when there is no line. */
    followedPosition?: LatLng | null;
};
