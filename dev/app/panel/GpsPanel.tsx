import { decodePolyline, getPathLengthM, latLngSchema } from "@lapwing/core";
import { useOptionalProfile } from "@lapwing/mobile/src/store/session.store";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { DEMO_ROUTES, TOWN_CENTER } from "../../shared/demoTown";
import { generateTrack } from "../../shared/generateTrack";
import { phone } from "../phone";
import { playbackStore, playTrack, stopPlayback } from "../playback";
import { PanelSection } from "./PanelSection";
import { parseTrackFile, type PlayableRoute } from "./parseTrackFile";
import { usePolledList } from "./usePolledList";

const TIME_SCALES = [1, 5, 20, 100, 500];
const ROUTE_POLL_INTERVAL_MS = 5000;

function movePhone(position: unknown): void {
    phone.store.setState({ position: latLngSchema.safeParse(position).data ?? null });
}

export function GpsPanel(): ReactNode {
    const { progress } = useStore(playbackStore);
    const serverRoutes = usePolledList<{ title: string; polyline: string }>(
        `/routes?userId=${useOptionalProfile()?.id ?? ""}`,
        ROUTE_POLL_INTERVAL_MS,
    );
    const [fileRoutes, setFileRoutes] = useState<PlayableRoute[]>([]);
    const [fileError, setFileError] = useState("");
    const [route, setRoute] = useState<PlayableRoute>(DEMO_ROUTES.block);
    const [speedKmh, setSpeedKmh] = useState("11");
    const [timeScale, setTimeScale] = useState(20);
    const routes = [
        ...Object.values(DEMO_ROUTES),
        ...serverRoutes.map(({ title, polyline }) => ({ title, path: decodePolyline(polyline) })),
        ...fileRoutes,
    ];

    function selectRoute(selectedRoute = route): void {
        setRoute(selectedRoute);
        movePhone(selectedRoute.path[0]);
    }

    async function loadFile(file: File): Promise<void> {
        setFileError("");
        const fileRoute = await parseTrackFile(file);
        setFileRoutes([fileRoute]);
        selectRoute(fileRoute);
    }

    function playRoute(): void {
        const speedMps = Math.max(1, Number(speedKmh)) / 3.6;
        void playTrack(route.points ?? generateTrack({ path: route.path, speedMps, startTimeMs: 0 }), timeScale);
    }

    return (
        <PanelSection title="GPS">
            <p>Choosing a route moves the phone to its start. Then start recording, and play it.</p>
            <label>
                Route
                <select value={route.title} onChange={({ target }) => selectRoute(routes[target.selectedIndex])}>
                    {routes.map(({ title, path }, index) => (
                        <option
                            key={index}
                            value={title}
                        >{`${title} (${(getPathLengthM(path) / 1000).toFixed(1)} km)`}</option>
                    ))}
                </select>
            </label>
            <label>
                GPX file
                <input
                    type="file"
                    accept=".gpx,.json"
                    onChange={({ target }) =>
                        target.files?.[0] &&
                        void loadFile(target.files[0]).catch((error) => setFileError(String(error)))
                    }
                />
            </label>
            {fileError && <p role="alert">{fileError}</p>}
            <label>
                Speed (km/h)
                <input
                    type="number"
                    min={1}
                    value={speedKmh}
                    disabled={Boolean(route.points)}
                    onChange={({ target }) => setSpeedKmh(target.value)}
                />
            </label>
            <label>
                Time scale
                <select value={timeScale} onChange={({ target }) => setTimeScale(Number(target.value))}>
                    {TIME_SCALES.map((scale) => (
                        <option key={scale} value={scale}>{`${scale}×`}</option>
                    ))}
                </select>
            </label>
            {progress === null ? (
                <button onClick={playRoute}>Play route</button>
            ) : (
                <button onClick={stopPlayback}>{`Stop playback (${Math.round(progress * 100)}%)`}</button>
            )}
            <label>
                Position
                <input
                    defaultValue={`${TOWN_CENTER.lat}, ${TOWN_CENTER.lng}`}
                    placeholder="No GPS signal"
                    onChange={({ target }) => {
                        const [lat, lng] = target.value.split(",").map(parseFloat);
                        movePhone({ lat, lng });
                    }}
                />
            </label>
        </PanelSection>
    );
}
