import type { ReactNode } from "react";
import { Switch } from "react-native-paper";

type Props = { label: string; isOn: boolean; onChange(isOn: boolean): void };

/** Use it as the `trailing` element of a `ListRow`. */
export function AppSwitch({ label, isOn, onChange }: Props): ReactNode {
    return <Switch aria-label={label} value={isOn} onValueChange={onChange} />;
}
