// TODO: implement.
import type { ReactNode } from "react";

export function QuestsSection(): ReactNode {
    return null;
}
