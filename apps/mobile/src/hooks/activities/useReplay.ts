import { SECOND_MS } from "@lapwing/core";
import { useEffect, useState } from "react";

const FRAME_INTERVAL_MS = 33;

type Replay = { positionS: number; isPlaying: boolean; togglePlayback(): void; seekTo(positionS: number): void };

/** Advances from 0 to `durationS`, `timeScale` times faster than real time. It starts playing, and a seek pauses it. */
export function useReplay(durationS: number, timeScale: number): Replay {
    const [positionS, setPositionS] = useState(0);
    const [isPaused, setIsPaused] = useState(false);
    const hasEnded = positionS >= durationS;
    const isPlaying = !isPaused && !hasEnded;

    useEffect(() => {
        if (!isPlaying) return;
        const stepS = (timeScale * FRAME_INTERVAL_MS) / SECOND_MS;
        const timer = setInterval(
            () => setPositionS((currentS) => Math.min(durationS, currentS + stepS)),
            FRAME_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, [isPlaying, durationS, timeScale]);

    return {
        positionS,
        isPlaying,
        togglePlayback() {
            if (hasEnded) setPositionS(0);
            setIsPaused(isPlaying);
        },
        seekTo(targetS) {
            setIsPaused(true);
            setPositionS(targetS);
        },
    };
}
