import { buildSvgPath, offsetPosition, type LatLng, type Viewport } from "@lapwing/core";
import type { MapViewProps } from "@lapwing/mobile/src/adapters/map";
import { SchematicMapView } from "@lapwing/mobile/src/adapters/SchematicMapView";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { Path, Rect } from "react-native-svg";
import { BLOCK_SIZE_DEG, getGridPosition, TOWN_CENTER } from "../../shared/demoTown";

const MAX_STREET_COUNT = 60;
const PALETTES = {
    light: { land: "#E9ECE6", street: "#FFFFFF", park: "#CBE5C3", water: "#BCDAEC" },
    dark: { land: "#18221F", street: "#2C3A36", park: "#173626", water: "#15303F" },
};

/** Returns the indexes of the streets between two coordinates, or none when they would be too dense to see. */
function listStreetIndexes(axis: keyof LatLng, southWest: LatLng, northEast: LatLng): number[] {
    const firstIndex = Math.floor((southWest[axis] - TOWN_CENTER[axis]) / BLOCK_SIZE_DEG[axis]);
    const length = Math.ceil((northEast[axis] - southWest[axis]) / BLOCK_SIZE_DEG[axis]) + 1;
    return length > MAX_STREET_COUNT ? [] : Array.from({ length }, (_, index) => firstIndex + index);
}

function StreetLayer({ viewport }: { viewport: Viewport }): ReactNode {
    const palette = PALETTES[useTheme().dark ? "dark" : "light"];
    const { center, width, height, metersPerPixel } = viewport;
    const getCorner = (sign: number): LatLng =>
        offsetPosition(center, { x: (sign * width * metersPerPixel) / 2, y: (sign * height * metersPerPixel) / 2 });
    const blocks = listStreetIndexes("lng", getCorner(-1), getCorner(1)).flatMap((column) =>
        listStreetIndexes("lat", getCorner(-1), getCorner(1)).map((row) => ({
            landUse: Math.sin(column * 0.7 - 0.6) * Math.cos(row * 0.6 - 1.2) + 0.3 * Math.sin(column * row),
            outline: [
                getGridPosition(column, row),
                getGridPosition(column + 1, row),
                getGridPosition(column + 1, row + 1),
                getGridPosition(column, row + 1),
            ],
        })),
    );
    const drawBlocks = (isIncluded: (landUse: number) => boolean): string =>
        buildSvgPath(
            viewport,
            blocks.filter((block) => isIncluded(block.landUse)).map((block) => block.outline),
        );
    return (
        <>
            <Rect width={width} height={height} fill={palette.land} />
            <Path d={drawBlocks((landUse) => landUse > 0.55)} fill={palette.park} />
            <Path d={drawBlocks((landUse) => landUse < -0.85)} fill={palette.water} />
            <Path
                d={drawBlocks(() => true)}
                fill="none"
                stroke={palette.street}
                strokeWidth={Math.min(12, Math.max(1, 24 / metersPerPixel))}
            />
        </>
    );
}

export function FakeMapView(props: MapViewProps): ReactNode {
    return <SchematicMapView {...props} BaseLayer={StreetLayer} />;
}
