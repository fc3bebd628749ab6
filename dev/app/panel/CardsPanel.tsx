// TODO: implement.
import type { ReactNode } from "react";

export function CardsPanel(): ReactNode {
    return null;
}
