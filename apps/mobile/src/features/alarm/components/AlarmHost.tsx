// TODO: implement.
import type { ReactNode } from "react";

export function AlarmHost(): ReactNode {
    return null;
}
