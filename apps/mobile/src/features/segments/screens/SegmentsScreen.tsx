// TODO: implement.
import type { ReactNode } from "react";

export function SegmentsScreen(): ReactNode {
    return null;
}
