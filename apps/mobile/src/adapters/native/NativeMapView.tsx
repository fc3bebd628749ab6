import type { LatLng } from "@lapwing/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, type LatLng as Coordinate } from "react-native-maps";
import { useTheme } from "react-native-paper";
import type { MapViewProps } from "../map";
import { MapMarkerDot } from "../MapMarkerDot";

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
const FOLLOW_CAMERA = { zoom: 16, altitude: 1500 };
const EDGE_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

function convertToCoordinate({ lat, lng }: LatLng): Coordinate {
    return { latitude: lat, longitude: lng };
}

export function NativeMapView({ lines, markers, followedPosition }: MapViewProps): ReactNode {
    const theme = useTheme();
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);
    const isFollowing = Boolean(followedPosition);
    const fittedMarkers = lines.length === 0 ? markers : null;
    const hasZoomedRef = useRef(false);

    useEffect(() => {
        if (!isReady || !followedPosition) return;
        const center = convertToCoordinate(followedPosition);
        // Later fixes keep the zoom that the athlete chose.
        if (hasZoomedRef.current) mapRef.current?.animateCamera({ center });
        else mapRef.current?.setCamera({ center, ...FOLLOW_CAMERA });
        hasZoomedRef.current = true;
    }, [isReady, followedPosition]);

    useEffect(() => {
        if (!isReady || isFollowing) return;
        const positions = fittedMarkers?.map((marker) => marker.position) ?? lines.flatMap((line) => line.path);
        if (positions.length === 0) return;
        mapRef.current?.fitToCoordinates(positions.map(convertToCoordinate), {
            edgePadding: EDGE_PADDING,
            animated: false,
        });
    }, [isReady, isFollowing, fittedMarkers, lines]);

    return (
        <MapView
            ref={mapRef}
            style={styles.map}
            userInterfaceStyle={theme.dark ? "dark" : "light"}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            onMapReady={() => setIsReady(true)}
        >
            {lines.map(({ id, path, color, isDashed }) => (
                <Polyline
                    key={id}
                    coordinates={path.map(convertToCoordinate)}
                    strokeColor={color}
                    strokeWidth={4}
                    lineDashPattern={isDashed ? [4, 8] : undefined}
                />
            ))}
            {markers.map((marker) => (
                <Marker key={marker.id} coordinate={convertToCoordinate(marker.position)} anchor={{ x: 0.5, y: 0.5 }}>
                    <MapMarkerDot marker={marker} />
                </Marker>
            ))}
        </MapView>
    );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
