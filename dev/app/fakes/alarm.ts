// TODO: implement.
import type { AlarmAdapters } from "@lapwing/mobile/src/adapters/alarm";

export const fakeAlarmAdapters: AlarmAdapters = {};
