import { buildSvgPath, fitViewport, projectToPixel, type Viewport, type ViewportSize } from "@lapwing/core";
import { useMemo, useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { MapViewProps } from "./map";
import { MapMarkerDot, MARKER_SIZE } from "./MapMarkerDot";

const FOLLOW_METERS_PER_PIXEL = 2.5;
const FIT_PADDING_PX = 32;

type Props = MapViewProps & {
    /** SVG elements drawn under the lines. */
    BaseLayer?: ComponentType<{ viewport: Viewport }>;
};

/** Draws lines and markers without a map provider. */
export function SchematicMapView({ lines, markers, followedPosition, BaseLayer }: Props): ReactNode {
    const [size, setSize] = useState<ViewportSize | null>(null);
    const fittedMarkers = lines.length === 0 ? markers : null;
    const viewport = useMemo(() => {
        if (!size) return null;
        if (followedPosition) return { ...size, center: followedPosition, metersPerPixel: FOLLOW_METERS_PER_PIXEL };
        const positions = fittedMarkers?.map((marker) => marker.position) ?? lines.flatMap((line) => line.path);
        return fitViewport(positions, size, FIT_PADDING_PX);
    }, [size, followedPosition, fittedMarkers, lines]);

    const drawing = useMemo(
        () =>
            viewport && (
                <Svg width={viewport.width} height={viewport.height}>
                    {BaseLayer && <BaseLayer viewport={viewport} />}
                    {lines.map(({ id, path, color, isDashed }) => (
                        <Path
                            key={id}
                            d={buildSvgPath(viewport, [path])}
                            fill="none"
                            stroke={color}
                            strokeWidth={4}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                            strokeDasharray={isDashed ? "2 8" : undefined}
                        />
                    ))}
                </Svg>
            ),
        [viewport, lines, BaseLayer],
    );

    return (
        <View
            style={styles.container}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.width > 0 && setSize({ width: layout.width, height: layout.height })
            }
        >
            {drawing}
            {viewport &&
                markers.map((marker) => {
                    const { x, y } = projectToPixel(viewport, marker.position);
                    return (
                        <View
                            key={marker.id}
                            testID={`map-marker-${marker.id}`}
                            style={[styles.marker, { left: x, top: y }]}
                        >
                            <MapMarkerDot marker={marker} />
                        </View>
                    );
                })}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: "hidden" },
    marker: { position: "absolute", margin: -MARKER_SIZE / 2 },
});
