// TODO: implement.
import type { ReactNode } from "react";

export function ShopScreen(): ReactNode {
    return null;
}
