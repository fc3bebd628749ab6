// TODO: implement.
import type { AlarmAdapters } from "../alarm";

export const alarmAdapters: AlarmAdapters = {};
