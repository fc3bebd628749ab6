// TODO: implement.
import type { ReactNode } from "react";

export function HouseAdSection(): ReactNode {
    return null;
}
