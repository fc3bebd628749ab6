// TODO: implement.
import type { ReactNode } from "react";

export function AlarmPanel(): ReactNode {
    return null;
}
