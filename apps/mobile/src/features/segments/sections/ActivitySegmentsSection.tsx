// TODO: implement.
import type { ReactNode } from "react";

export function ActivitySegmentsSection(_props: { activityId: string }): ReactNode {
    return null;
}
