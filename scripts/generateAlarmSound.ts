import { writeFileSync } from "node:fs";
import wavefile from "wavefile";

const OUTPUT_PATH = "apps/mobile/assets/sounds/alarm.wav";
const SAMPLE_RATE_HZ = 8000;
/** iOS replaces a notification sound of 30 s or more with its default one. */
const DURATION_S = 28;
/** A rising arpeggio and a rest, once a second, in the range in which a phone's speaker is loudest. */
const NOTE_FREQUENCIES_HZ = [1047, 1319, 1568, 2093, 2093, 0, 0, 0];
/** The fraction of a note over which it fades in and out, which avoids clicks. */
const FADE_FRACTION = 0.1;

/** Returns an unsigned 8-bit sample. */
function computeSample(timeS: number): number {
    const notePosition = (timeS % 1) * NOTE_FREQUENCIES_HZ.length;
    const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(notePosition)] ?? 0;
    const noteFraction = notePosition % 1;
    const amplitude = Math.min(1, noteFraction / FADE_FRACTION, (1 - noteFraction) / FADE_FRACTION);
    return Math.round(128 + 127 * amplitude * Math.sin(2 * Math.PI * frequencyHz * (timeS % 1)));
}

const samples = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
    computeSample(index / SAMPLE_RATE_HZ),
);
const waveFile = new wavefile.WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE_HZ, "8", samples);
writeFileSync(OUTPUT_PATH, waveFile.toBuffer());
