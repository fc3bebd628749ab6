import type { LatLng } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapMarker, MapViewProps } from "../adapters/map";
import { useServices } from "../providers/servicesContext";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING } from "../theme/tokens";
import { Row } from "./Stack";

type FrameProps = {
    label: string;
    /** Without a height, the map takes the free space. */
    height?: number;
    /** Chips drawn over the top left corner. */
    children?: ReactNode;
};

/** A framed map. Memoize `lines`: the view fits them again whenever they change. */
export function MapCard({ label, height, children, ...mapProps }: FrameProps & MapViewProps): ReactNode {
    const { MapView } = useServices().adapters;
    const colors = useColors();
    return (
        <View
            style={[
                styles.frame,
                height ? { height } : styles.flexible,
                { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
        >
            <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
                <MapView {...mapProps} />
            </View>
            <Row gap="small" style={styles.chips}>
                {children}
            </Row>
        </View>
    );
}

type RouteMapProps = FrameProps & { paths: readonly (readonly LatLng[])[]; extraMarkers?: MapMarker[] };

/** A map of one route with its start and finish marked. Memoize `paths`. */
export function RouteMap({ paths, extraMarkers = [], height = 260, ...frameProps }: RouteMapProps): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const lines = useMemo(
        () => paths.map((path, index) => ({ id: String(index), path, color: colors.live })),
        [paths, colors],
    );
    const start = paths[0]?.[0];
    const finish = paths.at(-1)?.at(-1);
    const endMarkers: MapMarker[] =
        start && finish
            ? [
                  { id: "finish", position: finish, color: colors.text, label: t("common.finishMarker") },
                  { id: "start", position: start, color: colors.primary, label: t("common.startMarker") },
              ]
            : [];
    return <MapCard {...frameProps} height={height} lines={lines} markers={[...endMarkers, ...extraMarkers]} />;
}

const styles = StyleSheet.create({
    frame: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
    flexible: { flexGrow: 1, minHeight: 150 },
    chips: { position: "absolute", top: SPACING.gap, left: SPACING.gap },
});
