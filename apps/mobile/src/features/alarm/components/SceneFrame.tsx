import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { SCENE_THUMBNAIL_SIZE } from "../../../adapters/alarm";
import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/Stack";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";

type Props = { label: string; maxWidth?: number; children: ReactNode };

/** A captioned frame in the shape of a thumbnail. It shares the width of a `Row`. */
export function SceneFrame({ label, maxWidth = 220, children }: Props): ReactNode {
    return (
        <Column isFlexible gap="tiny" style={{ maxWidth }}>
            <View style={[styles.frame, { backgroundColor: useColors().border }]}>{children}</View>
            <AppText variant="label" color="secondaryText" isCentered>
                {label}
            </AppText>
        </Column>
    );
}

export function SceneThumbnail({ jpegBase64, maxWidth }: { jpegBase64: string; maxWidth?: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <SceneFrame label={t("alarm.scene.title")} maxWidth={maxWidth}>
            <Image source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }} style={StyleSheet.absoluteFill} />
        </SceneFrame>
    );
}

const styles = StyleSheet.create({
    frame: {
        aspectRatio: SCENE_THUMBNAIL_SIZE.width / SCENE_THUMBNAIL_SIZE.height,
        borderRadius: RADIUS.control,
        overflow: "hidden",
    },
});
