// TODO: implement.
import type { ReactNode } from "react";

export function PostActivityButton(_props: { activityId: string }): ReactNode {
    return null;
}
