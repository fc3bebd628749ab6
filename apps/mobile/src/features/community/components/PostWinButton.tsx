// TODO: implement.
import type { ReactNode } from "react";

export function PostWinButton(_props: {
    activityId: string | null;
    duelId: string | null;
    suggestedText: string;
}): ReactNode {
    return null;
}
