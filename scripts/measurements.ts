/** A measured value and its target. One without `min` and `max` is only reported. */
export type Measurement = { name: string; value: number; unit?: string; min?: number; max?: number };

function formatTarget({ min, max }: Measurement): string {
    if (min !== undefined && max !== undefined) return `${min} to ${max}`;
    if (min !== undefined) return `>= ${min}`;
    return max === undefined ? "" : `<= ${max}`;
}

/** Prints each value beside its target, and sets the exit code to 1 on a miss. */
export function reportMeasurements(measurements: Measurement[]): void {
    const nameWidth = Math.max(...measurements.map(({ name }) => name.length));
    for (const measurement of measurements) {
        const { name, value, unit = "", min = -Infinity, max = Infinity } = measurement;
        const isMet = value >= min && value <= max;
        const valueText = `${Number.isInteger(value) ? value : Number(value.toPrecision(4))} ${unit}`;
        console.log(
            `${isMet ? "    " : "MISS"}  ${name.padEnd(nameWidth)}  ${valueText.padEnd(16)}  ${formatTarget(measurement)}`,
        );
        if (!isMet) process.exitCode = 1;
    }
}
