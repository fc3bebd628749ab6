import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { BottomSheet } from "../../../components/BottomSheet";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Stack";
import { useProfileChange } from "../../../hooks/settings/useProfileChange";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";
import { DisplayNameForm } from "../components/DisplayNameForm";

const AVATAR_SIZE_PX = 512;

export function ProfileSection(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const profile = useProfile();
    const [dialog, setDialog] = useState<"name" | "avatarRemoval" | null>(null);
    const closeDialog = (): void => setDialog(null);
    const removeAvatar = useProfileChange(() => services.profile.changeAvatar(null).then(closeDialog));
    const pickAvatar = useProfileChange(async () => {
        const [photo] = await services.adapters.photos.pickPhotos({ maxCount: 1, maxSizePx: AVATAR_SIZE_PX });
        if (photo) await services.profile.changeAvatar(photo);
    });
    return (
        <ContentCard title={t("settings.profile.title")}>
            <Row>
                <AthleteAvatar athlete={profile} size={64} />
                <Row isFlexible gap="none">
                    <AppButton
                        label={t(profile.avatarKey ? "settings.profile.changePhoto" : "settings.profile.addPhoto")}
                        variant="outlined"
                        isFlexible
                        isLoading={pickAvatar.isPending}
                        onPress={pickAvatar.mutate}
                    />
                    {profile.avatarKey !== null && (
                        <IconAction
                            icon="trash-can-outline"
                            color="secondaryText"
                            label={t("settings.profile.removePhoto")}
                            onPress={() => setDialog("avatarRemoval")}
                        />
                    )}
                </Row>
            </Row>
            <ListRow
                icon="card-account-details-outline"
                title={t("settings.profile.name")}
                subtitle={profile.displayName}
                onPress={() => setDialog("name")}
            />
            {dialog === "name" && (
                <BottomSheet title={t("settings.profile.name")} onClose={closeDialog}>
                    <DisplayNameForm onSaved={closeDialog} />
                </BottomSheet>
            )}
            {dialog === "avatarRemoval" && (
                <ConfirmDialog
                    title={t("settings.profile.removePhotoTitle")}
                    message={t("settings.profile.removePhotoMessage")}
                    confirmLabel={t("common.remove")}
                    isDestructive
                    isLoading={removeAvatar.isPending}
                    onConfirm={removeAvatar.mutate}
                    onDismiss={closeDialog}
                />
            )}
        </ContentCard>
    );
}
