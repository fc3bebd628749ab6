import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { BrandMark } from "../../../components/BrandMark";
import { Row } from "../../../components/Stack";
import { BRAND_GRADIENT, DARK_COLORS, LIGHT_COLORS, RADIUS, SPACING } from "../../../theme/tokens";

const CONTOUR_PATH = "M-20-6C-16-20 2-20 12-14S26 4 14 12-6 12-14 10-22 0-20-6Z";
const CONTOUR_SCALES = [1.5, 3, 4.7, 6.6, 8.7, 11, 13.5, 16.2, 19];
const ROUTE_PATH = "M62 322C120 330 196 312 186 268S88 238 104 188 250 214 268 168 214 128 252 84";

export function WelcomeBanner(): ReactNode {
    const { t } = useTranslation();
    const { onAccent } = LIGHT_COLORS;
    return (
        <LinearGradient colors={BRAND_GRADIENT} style={styles.banner}>
            <View aria-hidden style={styles.drawing}>
                <Svg width="100%" height="100%" viewBox="0 0 360 420" preserveAspectRatio="xMidYMax slice">
                    <G fill="none" stroke={onAccent} strokeOpacity={0.12}>
                        {CONTOUR_SCALES.map((scale) => (
                            <Path
                                key={scale}
                                d={CONTOUR_PATH}
                                transform={`translate(252 84) scale(${scale})`}
                                strokeWidth={1.5 / scale}
                            />
                        ))}
                    </G>
                    <G stroke={DARK_COLORS.live} strokeWidth={5} fill={onAccent} transform="translate(0 -20)">
                        <Path d={ROUTE_PATH} fill="none" />
                        <Circle cx={62} cy={322} r={7} />
                        <Circle cx={252} cy={84} r={9} />
                    </G>
                </Svg>
            </View>
            <Row style={styles.caption}>
                <View>
                    <BrandMark size={44} color={onAccent} />
                </View>
                <AppText variant="title" style={{ color: onAccent }}>
                    {t("onboarding.signIn.tagline")}
                </AppText>
            </Row>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    // The banner gives up its space first, so that the form stays above the keyboard.
    banner: { flexGrow: 1, flexBasis: 0, overflow: "hidden", justifyContent: "flex-end", borderRadius: RADIUS.card },
    drawing: { position: "absolute", inset: 0 },
    caption: { padding: SPACING.screen },
});
