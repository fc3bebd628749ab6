import { MAX_NAME_LENGTH, nameSchema, type ProfileChanges } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { TextField } from "../../../components/TextField";
import { useProfileChange } from "../../../hooks/settings/useProfileChange";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";

const nameFormSchema = z.object({ displayName: nameSchema });

type Props = { onSaved(): void };

export function DisplayNameForm({ onSaved }: Props): ReactNode {
    const { t } = useTranslation();
    const { profile } = useServices();
    const saveName = useProfileChange((changes: ProfileChanges) => profile.updateProfile(changes), {
        isErrorHandled: true,
    });
    const form = useForm({
        schema: nameFormSchema,
        initialValues: { displayName: useProfile().displayName },
        errorMessages: { displayName: t("onboarding.name.invalid", { maxLength: MAX_NAME_LENGTH }) },
        onSubmit: (changes) => saveName.mutateAsync(changes).then(onSaved),
    });
    return (
        <>
            <TextField
                {...form.getFieldProps("displayName")}
                label={t("settings.profile.name")}
                hint={t("onboarding.name.message")}
                isLabelHidden
                autoFocus
                autoComplete="name"
                autoCapitalize="words"
                onSubmitEditing={form.submit}
            />
            <NoticeBanner message={form.submitError} />
            <AppButton label={t("common.save")} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
    );
}
