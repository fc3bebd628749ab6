import { buildSvgPath, decodePolyline, fitViewport } from "@lapwing/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../theme/paperTheme";
import { RADIUS } from "../theme/tokens";

type Props = { polylines: readonly string[]; size?: number };

export function RouteThumbnail({ polylines, size = 64 }: Props): ReactNode {
    const colors = useColors();
    const paths = polylines.map(decodePolyline);
    const viewport = fitViewport(paths.flat(), { width: size, height: size }, size / 7);
    return (
        <View
            aria-hidden
            style={{ width: size, height: size, borderRadius: RADIUS.control, backgroundColor: colors.background }}
        >
            {viewport && (
                <Svg width={size} height={size}>
                    <Path
                        d={buildSvgPath(viewport, paths)}
                        fill="none"
                        stroke={colors.live}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            )}
        </View>
    );
}
