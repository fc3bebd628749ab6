// TODO: implement.
import type { ReactNode } from "react";

export function SosHost(): ReactNode {
    return null;
}
