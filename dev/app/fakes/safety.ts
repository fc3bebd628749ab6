// TODO: implement.
import type { SafetyAdapters } from "@lapwing/mobile/src/adapters/safety";

export const fakeSafetyAdapters: SafetyAdapters = {};
