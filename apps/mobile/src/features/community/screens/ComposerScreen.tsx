import { MAX_POST_LENGTH, postTextSchema, type NewPost } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import type { LocalPhoto } from "../../../adapters/photo";
import { AppButton } from "../../../components/AppButton";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { TextField } from "../../../components/TextField";
import { usePublishPost } from "../../../hooks/community/usePosts";
import { showToast } from "../../../hooks/feedback";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";
import { SPACING } from "../../../theme/tokens";
import { WinChip } from "../components/WinChip";
import { DraftActivitySection } from "../sections/DraftActivitySection";
import { DraftPhotosSection } from "../sections/DraftPhotosSection";

const postFormSchema = z.object({ text: postTextSchema });

type Props = StaticScreenProps<Partial<Pick<NewPost, "activityId" | "win">> & { suggestedText?: string }>;

export function ComposerScreen({ route: { params } }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { system } = useServices().adapters;
    const { win = null, suggestedText = "" } = params;
    const [id] = useState(() => system.createUuid());
    const [photos, setPhotos] = useState<LocalPhoto[]>([]);
    const [activityId, setActivityId] = useState(params.activityId ?? null);
    const [isPublished, setIsPublished] = useState(false);
    const publishPost = usePublishPost(() => {
        showToast(t("community.composer.published"));
        setIsPublished(true);
    });
    const form = useForm({
        schema: postFormSchema,
        initialValues: { text: suggestedText },
        errorMessages: { text: t("community.composer.tooLong", { maxLength: MAX_POST_LENGTH }) },
        onSubmit: ({ text }) => publishPost.mutateAsync({ id, text, photos, activityId, win }),
    });
    const { text } = form.values;

    // The screen can be left only after a render has switched `DiscardGuard` off.
    useEffect(() => {
        if (isPublished) navigation.popTo("Tabs", { screen: "Community" });
    }, [isPublished, navigation]);

    const footer = (
        <>
            <NoticeBanner message={form.submitError} />
            <AppButton
                label={t(form.submitError ? "common.retry" : "community.post")}
                isDisabled={text.trim() === "" && photos.length === 0 && activityId === null}
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
    return (
        <ScreenContainer footer={footer}>
            {win && <WinChip duelDistanceM={null} />}
            <TextField
                {...form.getFieldProps("text")}
                label={t("community.composer.field")}
                placeholder={t("community.composer.placeholder")}
                hint={t("community.composer.characterCount", {
                    characterCount: [...text].length,
                    maxLength: MAX_POST_LENGTH,
                })}
                multiline
                contentStyle={styles.text}
            />
            <DraftActivitySection activityId={activityId} onChange={setActivityId} />
            <DraftPhotosSection photos={photos} onChange={setPhotos} />
            <DiscardGuard hasDraft={!isPublished && (text.trim() !== suggestedText || photos.length > 0)} />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({ text: { minHeight: 120, paddingTop: SPACING.gap, paddingBottom: SPACING.gap } });
