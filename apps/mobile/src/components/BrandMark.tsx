import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { BRAND_MARK_PATH } from "../theme/brandMark";

type Props = { size: number; color: string };

export function BrandMark({ size, color }: Props): ReactNode {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            <Path d={BRAND_MARK_PATH} fill={color} fillRule="evenodd" />
        </Svg>
    );
}
