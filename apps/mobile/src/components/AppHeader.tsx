import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme/paperTheme";
import { SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Row } from "./Stack";

export const HEADER_HEIGHT = 56;

type Props = { title: string; onBack?: () => void; children?: ReactNode };

export function AppHeader({ title, onBack, children }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <View style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: useColors().background }}>
            <Row gap="tiny" style={[styles.bar, onBack && styles.barWithBack]}>
                {onBack && <IconAction icon="arrow-left" label={t("common.back")} onPress={onBack} />}
                <AppText
                    role="heading"
                    variant="title"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                >
                    {title}
                </AppText>
                {children}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: HEADER_HEIGHT, paddingHorizontal: SPACING.screen },
    barWithBack: { paddingLeft: SPACING.tiny },
    title: { flex: 1 },
});
