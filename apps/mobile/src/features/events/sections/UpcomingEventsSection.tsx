// TODO: implement.
import type { ReactNode } from "react";

export function UpcomingEventsSection(): ReactNode {
    return null;
}
