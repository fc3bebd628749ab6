// TODO: implement.
import type { ReactNode } from "react";

export function NearbyChallengesSection(): ReactNode {
    return null;
}
