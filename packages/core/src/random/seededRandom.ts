import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { randomLcg } from "d3-random";

/** Returns a number in [0, 1) that reveals nothing about `text`. */
export function hashToFraction(text: string): number {
    return new DataView(sha256(utf8ToBytes(text)).buffer).getUint32(0) / 2 ** 32;
}

/** Returns a repeatable generator of numbers in [0, 1). Its outputs predict each other, so it hides no secret. */
export function createSeededRandom(seed: string): () => number {
    return randomLcg(hashToFraction(seed));
}
