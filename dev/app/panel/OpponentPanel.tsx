// TODO: implement.
import type { ReactNode } from "react";

export function OpponentPanel(): ReactNode {
    return null;
}
