// TODO: implement.
import type { ReactNode } from "react";

export function SafetySettingsSection(): ReactNode {
    return null;
}
