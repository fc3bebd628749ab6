import { createSeededRandom, offsetPosition, type TrackPoint } from "@lapwing/core";
import { randomNormal } from "d3-random";

type NoiseOptions = {
    /** The standard deviation per axis. */
    deviationM: number;
    /** How much of the error carries over to the next fix: 0 is white noise, and a receiver's drift is about 0.95. */
    correlation: number;
    seed: string;
};

export function addPositionNoise(
    points: readonly TrackPoint[],
    { deviationM, correlation, seed }: NoiseOptions,
): TrackPoint[] {
    const drawStepM = randomNormal.source(createSeededRandom(seed))(0, deviationM * Math.sqrt(1 - correlation ** 2));
    let error = { x: 0, y: 0 };
    return points.map((point) => {
        error = { x: correlation * error.x + drawStepM(), y: correlation * error.y + drawStepM() };
        return { ...point, ...offsetPosition(point, error) };
    });
}
