import type { ScheduledEvent } from "@lapwing/core";
import { useNow } from "../../hooks/useNow";

export function useEventStatus(event: ScheduledEvent): "started" | "joined" | "full" | "open" {
    if (event.startsAtMs <= useNow()) return "started";
    if (event.hasJoined) return "joined";
    return event.participantCount < event.capacity ? "open" : "full";
}
