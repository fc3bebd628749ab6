// TODO: implement.
import type { ReactNode } from "react";

export function ActivityRewardsSection(_props: { activityId: string }): ReactNode {
    return null;
}
