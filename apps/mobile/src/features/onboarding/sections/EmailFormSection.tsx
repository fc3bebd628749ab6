import { authContracts } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { TextField } from "../../../components/TextField";
import { useApiMutation } from "../../../hooks/api/useApiMutation";
import { useForm } from "../../../hooks/useForm";

type Props = { initialEmail: string; onCodeSent(email: string): void };

export function EmailFormSection({ initialEmail, onCodeSent }: Props): ReactNode {
    const { t } = useTranslation();
    const requestCode = useApiMutation("requestSignInCode", { isErrorHandled: true });
    const form = useForm({
        schema: authContracts.requestSignInCode.body,
        initialValues: { email: initialEmail },
        errorMessages: { email: t("onboarding.signIn.invalidEmail") },
        async onSubmit(body) {
            await requestCode.mutateAsync({ body });
            onCodeSent(body.email);
        },
    });
    return (
        <ContentCard title={t("onboarding.signIn.title")} subtitle={t("onboarding.signIn.explanation")}>
            <TextField
                {...form.getFieldProps("email")}
                label={t("onboarding.signIn.email")}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="send"
                onSubmitEditing={form.submit}
            />
            <NoticeBanner message={form.submitError} />
            <AppButton label={t("onboarding.signIn.sendCode")} isLoading={form.isSubmitting} onPress={form.submit} />
        </ContentCard>
    );
}
