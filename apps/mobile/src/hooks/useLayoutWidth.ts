import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Measures the view that gets `onLayout`. The width is 0 before the first layout. */
export function useLayoutWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
    const [width, setWidth] = useState(0);
    return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
