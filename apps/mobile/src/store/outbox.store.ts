import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";
import type { OutboxEntry } from "../services/activities/Outbox";

/** Returns undefined once the server has the activity. */
export function useOutboxEntry(activityId: string): OutboxEntry | undefined {
    return useStore(useServices().activities.outbox.store, ({ entries }) =>
        entries.find((entry) => entry.activityId === activityId),
    );
}
