import { getPathLengthM, SECOND_MS, type TrackPoint } from "@lapwing/core";
import { createStore } from "zustand/vanilla";
import { advanceClockTo } from "./control";
import { clock, phone } from "./phone";

const TICK_MS = 100;
const STRIDE_M = 1.1;

/** `progress` is null while nothing plays. */
export const playbackStore = createStore<{ progress: number | null }>(() => ({ progress: null }));
let playbackId = 0;

/** Plays `points` from now, `timeScale` times faster than they were recorded, moving the shared clock along. */
export async function playTrack(points: TrackPoint[], timeScale: number): Promise<void> {
    const ownId = ++playbackId;
    const shiftMs = clock.now() + SECOND_MS - (points[0]?.t ?? 0);
    const fixes = points.map((point) => ({ ...point, t: point.t + shiftMs }));
    const endTimeMs = fixes.at(-1)?.t ?? 0;
    for (let index = 0; index < fixes.length;) {
        playbackStore.setState({ progress: index / fixes.length });
        const targetTimeMs = Math.min(endTimeMs, clock.now() + TICK_MS * timeScale);
        await new Promise((resolve) => setTimeout(resolve, TICK_MS));
        await advanceClockTo(targetTimeMs);
        if (ownId !== playbackId) return;

        const startIndex = index;
        while ((fixes[index]?.t ?? Infinity) <= clock.now()) index++;
        const distanceM = getPathLengthM(fixes.slice(Math.max(0, startIndex - 1), index));
        phone.store.setState(({ stepCount }) => ({ stepCount: stepCount + distanceM / STRIDE_M }));
        await phone.emitFixes(fixes.slice(startIndex, index));
    }
    if (ownId === playbackId) stopPlayback();
}

export function stopPlayback(): void {
    playbackId++;
    playbackStore.setState({ progress: null });
}

/** A real receiver keeps reporting while the athlete stands still. */
export function startStationaryFixes(): void {
    setInterval(() => {
        const fix = phone.getStationaryFix();
        if (fix && playbackStore.getState().progress === null && phone.store.getState().isLocationTaskRunning)
            void phone.emitFixes([fix]);
    }, SECOND_MS);
}
