import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";

type Props = Omit<PressableProps, "style" | "onPress"> & { style?: ViewProps["style"]; onPress(): void };

/** A button of any shape, which dims while it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            {...pressableProps}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
        />
    );
}
