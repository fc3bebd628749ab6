import { MAX_POINT_COUNT, type TrackPoint } from "./track";

/*
 * A point is a mask of its known optional fields, then each field's difference from its previous value, as a
 * zigzag varint with 5 bits per base64url character. The time is a second-order difference, which is 0 at a steady
 * fix rate.
 */
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const DIGIT_BY_CHAR_CODE = Array.from({ length: 128 }, (_, code) => ALPHABET.indexOf(String.fromCharCode(code)));
const RADIX = 32;
const COORDINATE_SCALE = 1e7;
const MAX_OPTIONAL_MAGNITUDE = 1e7;
const OPTIONAL_FIELDS = [
    { name: "altM", scale: 10, flag: 1 },
    { name: "accuracyM", scale: 10, flag: 2 },
    { name: "speedMps", scale: 10, flag: 4 },
    { name: "steps", scale: 1, flag: 8 },
] as const;

export class TrackFormatError extends Error {
    constructor(
        readonly reason: "malformed" | "tooManyPoints",
        message: string,
    ) {
        super(message);
    }
}

function encodeInteger(value: number): string {
    let text = "";
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    for (; rest >= RADIX; rest = Math.floor(rest / RADIX)) text += ALPHABET.charAt(RADIX + (rest % RADIX));
    return text + ALPHABET.charAt(rest);
}

type CodecState = Record<keyof TrackPoint | "intervalMs", number>;

function createCodecState(): CodecState {
    return { t: 0, intervalMs: 0, lat: 0, lng: 0, altM: 0, accuracyM: 0, speedMps: 0, steps: 0 };
}

/** Returns a function that encodes one point after another. The concatenated results form an encoded track. */
export function createPointEncoder(): (point: TrackPoint) => string {
    const previous = createCodecState();
    const encodeField = (name: keyof CodecState, value: number): string => {
        const difference = Math.round(value) - previous[name];
        previous[name] += difference;
        return encodeInteger(difference);
    };
    return (point) => {
        let mask = 0;
        let text =
            encodeField("intervalMs", point.t - previous.t) +
            encodeField("lat", point.lat * COORDINATE_SCALE) +
            encodeField("lng", point.lng * COORDINATE_SCALE);
        previous.t += previous.intervalMs;
        for (const { name, scale, flag } of OPTIONAL_FIELDS) {
            const value = point[name];
            if (typeof value === "number" && Math.abs(value) <= MAX_OPTIONAL_MAGNITUDE) {
                mask |= flag;
                text += encodeField(name, value * scale);
            }
        }
        return encodeInteger(mask) + text;
    };
}

export function encodePoints(points: readonly TrackPoint[]): string {
    return points.map(createPointEncoder()).join("");
}

/** @throws TrackFormatError when `text` is malformed or holds more than `MAX_POINT_COUNT` points. */
export function decodePoints(text: string): TrackPoint[] {
    const state = createCodecState();
    const points: TrackPoint[] = [];
    let offset = 0;
    const readInteger = (): number => {
        let value = 0;
        for (let weight = 1; weight < Number.MAX_SAFE_INTEGER; weight *= RADIX) {
            const digit = DIGIT_BY_CHAR_CODE[text.charCodeAt(offset++)] ?? -1;
            if (digit < 0) break;
            value += (digit % RADIX) * weight;
            if (digit < RADIX) return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
        }
        throw new TrackFormatError("malformed", `invalid varint at offset=${offset - 1}`);
    };
    while (offset < text.length) {
        if (points.length === MAX_POINT_COUNT) {
            throw new TrackFormatError("tooManyPoints", `track exceeds maxPointCount=${MAX_POINT_COUNT}`);
        }
        const mask = readInteger();
        const point: TrackPoint = {
            t: (state.t += state.intervalMs += readInteger()),
            lat: (state.lat += readInteger()) / COORDINATE_SCALE,
            lng: (state.lng += readInteger()) / COORDINATE_SCALE,
            altM: null,
            accuracyM: null,
            speedMps: null,
            steps: null,
        };
        let isInRange =
            mask >= 0 && mask < 2 ** OPTIONAL_FIELDS.length && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
        for (const { name, scale, flag } of OPTIONAL_FIELDS) {
            if ((mask & flag) === 0) continue;
            const value = (state[name] += readInteger()) / scale;
            point[name] = value;
            isInRange &&= Math.abs(value) <= MAX_OPTIONAL_MAGNITUDE;
        }
        if (!isInRange) throw new TrackFormatError("malformed", `value out of range at pointIndex=${points.length}`);
        points.push(point);
    }
    return points;
}

/** Rounds `points` to the stored precision, so that live, saved and uploaded statistics are identical. */
export function quantizePoints(points: readonly TrackPoint[]): TrackPoint[] {
    return decodePoints(encodePoints(points));
}
