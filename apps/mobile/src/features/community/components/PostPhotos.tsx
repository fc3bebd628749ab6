import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";

type Props = { photoKeys: string[] };

/** Two photos per row. Of an odd number, the first takes a whole row. */
export function PostPhotos({ photoKeys }: Props): ReactNode {
    const { t } = useTranslation();
    const { api } = useServices();
    const navigation = useAppNavigation();
    const backgroundColor = useColors().border;
    const photoCount = photoKeys.length;
    return (
        <Row isWrapping gap="tiny" style={styles.grid}>
            {photoKeys.map((photoKey, index) => (
                <Touchable
                    key={photoKey}
                    aria-label={t("community.numberedPhoto", { photoNumber: index + 1, photoCount })}
                    onPress={() => navigation.navigate("Photo", { photoKey })}
                    style={[
                        index === 0 && photoCount % 2 === 1 ? styles.wideCell : styles.halfCell,
                        { backgroundColor },
                    ]}
                >
                    <Image source={{ uri: api.getMediaUrl(photoKey) }} style={StyleSheet.absoluteFill} />
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    grid: { borderRadius: RADIUS.control, overflow: "hidden" },
    wideCell: { width: "100%", height: 220 },
    halfCell: { flexGrow: 1, flexBasis: "45%", height: 140 },
});
