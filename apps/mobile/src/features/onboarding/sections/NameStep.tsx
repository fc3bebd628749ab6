import { MAX_NAME_LENGTH, nameSchema } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { TextField } from "../../../components/TextField";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";
import { OnboardingStep } from "../components/OnboardingStep";

const nameFormSchema = z.object({ displayName: nameSchema });

type Props = { onDone(): void };

export function NameStep({ onDone }: Props): ReactNode {
    const { t } = useTranslation();
    const { profile } = useServices();
    const form = useForm({
        schema: nameFormSchema,
        initialValues: { displayName: "" },
        errorMessages: { displayName: t("onboarding.name.invalid", { maxLength: MAX_NAME_LENGTH }) },
        onSubmit: (changes) => profile.updateProfile(changes).then(onDone),
    });
    return (
        <OnboardingStep
            step="name"
            footer={<AppButton label={t("common.continue")} isLoading={form.isSubmitting} onPress={form.submit} />}
        >
            <TextField
                {...form.getFieldProps("displayName")}
                label={t("onboarding.name.label")}
                autoComplete="name"
                autoCapitalize="words"
                onSubmitEditing={form.submit}
            />
            <NoticeBanner message={form.submitError} />
        </OnboardingStep>
    );
}
