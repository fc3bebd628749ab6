// TODO: implement.
import type { SafetyAdapters } from "../safety";

export const safetyAdapters: SafetyAdapters = {};
