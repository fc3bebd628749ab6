import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useColors } from "../theme/paperTheme";
import { FONTS } from "../theme/tokens";
import type { MapMarker } from "./map";

export const MARKER_SIZE = 22;

type Props = { marker: MapMarker };

export function MapMarkerDot({ marker }: Props): ReactNode {
    const colors = useColors();
    return (
        <View style={[styles.dot, { backgroundColor: marker.color, borderColor: colors.surface }]}>
            <Text allowFontScaling={false} style={[styles.label, { color: colors.surface }]}>
                {marker.label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    dot: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: MARKER_SIZE / 2,
        borderWidth: 2.5,
        alignItems: "center",
        justifyContent: "center",
    },
    label: { fontFamily: FONTS.heavy, fontSize: 10 },
});
