import type { Alarm, AlarmRing } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useAlarms(): Alarm[] {
    return useStore(useServices().alarm.store, (state) => state.alarms);
}

export function useAlarmRing(): AlarmRing | null {
    return useStore(useServices().alarm.store, (state) => state.ring);
}
