import { MAX_PHOTO_SIZE_PX, MAX_POST_PHOTO_COUNT } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import type { LocalPhoto } from "../../../adapters/photo";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { ContentCard } from "../../../components/ContentCard";
import { Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";

type Props = { photos: LocalPhoto[]; onChange(photos: LocalPhoto[]): void };

export function DraftPhotosSection({ photos, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { adapters } = useServices();
    const backgroundColor = useColors().surface;
    const remainingCount = MAX_POST_PHOTO_COUNT - photos.length;
    const pickPhotos = useAction(
        () => adapters.photos.pickPhotos({ maxCount: remainingCount, maxSizePx: MAX_PHOTO_SIZE_PX }),
        { onSuccess: (pickedPhotos) => onChange([...photos, ...pickedPhotos]) },
    );
    return (
        <ContentCard
            title={t("community.composer.photos")}
            subtitle={t("community.composer.photosHint", { maxCount: MAX_POST_PHOTO_COUNT })}
        >
            {photos.length > 0 && (
                <Row gap="small">
                    {photos.map((photo, index) => (
                        <Touchable
                            key={photo.uri}
                            aria-label={t("community.composer.removePhoto", { photoNumber: index + 1 })}
                            onPress={() => onChange(photos.filter((otherPhoto) => otherPhoto !== photo))}
                            style={styles.thumbnail}
                        >
                            <Image source={photo} style={StyleSheet.absoluteFill} />
                            <View style={[styles.removeBadge, { backgroundColor }]}>
                                <AppIcon name="close" size={16} />
                            </View>
                        </Touchable>
                    ))}
                </Row>
            )}
            {remainingCount > 0 && (
                <AppButton
                    label={t("community.composer.addPhotos")}
                    icon="image-plus"
                    variant="outlined"
                    isLoading={pickPhotos.isPending}
                    onPress={pickPhotos.mutate}
                />
            )}
        </ContentCard>
    );
}

const styles = StyleSheet.create({
    thumbnail: { flex: 1, maxWidth: 96, height: 88, borderRadius: RADIUS.control, overflow: "hidden" },
    removeBadge: { alignSelf: "flex-end", margin: SPACING.tiny, padding: 3, borderRadius: RADIUS.pill },
});
