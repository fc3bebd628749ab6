import { authContracts } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { Row } from "../../../components/Stack";
import { TextField } from "../../../components/TextField";
import { useApiMutation } from "../../../hooks/api/useApiMutation";
import { showToast } from "../../../hooks/feedback";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";

const codeFormSchema = authContracts.signIn.body.pick({ code: true });

type Props = { email: string; onChangeEmail(): void };

export function CodeFormSection({ email, onChangeEmail }: Props): ReactNode {
    const { t } = useTranslation();
    const { session } = useServices();
    const resendCode = useApiMutation("requestSignInCode", {
        onSuccess: () => showToast(t("onboarding.signIn.resent")),
    });
    const form = useForm({
        schema: codeFormSchema,
        initialValues: { code: "" },
        errorMessages: { code: t("onboarding.signIn.invalidCode") },
        onSubmit: ({ code }) => session.signIn(email, code),
    });
    const codeField = form.getFieldProps("code");
    return (
        <ContentCard
            title={t("onboarding.signIn.codeTitle")}
            subtitle={t("onboarding.signIn.codeExplanation", { email })}
        >
            <TextField
                {...codeField}
                error={codeField.error ?? form.submitError}
                label={t("onboarding.signIn.code")}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={form.submit}
            />
            <AppButton label={t("onboarding.signIn.submit")} isLoading={form.isSubmitting} onPress={form.submit} />
            <Row gap="none">
                <AppButton
                    label={t("onboarding.signIn.resend")}
                    variant="text"
                    isFlexible
                    isLoading={resendCode.isPending}
                    onPress={() => resendCode.mutate({ body: { email } })}
                />
                <AppButton
                    label={t("onboarding.signIn.changeEmail")}
                    variant="text"
                    isFlexible
                    onPress={onChangeEmail}
                />
            </Row>
        </ContentCard>
    );
}
