import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { showToast } from "../../../hooks/feedback";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";

const CONSEQUENCES = [
    { name: "activities", icon: "run" },
    { name: "community", icon: "account-group" },
    { name: "orders", icon: "package-variant-closed" },
    { name: "phone", icon: "cellphone" },
] as const;

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation();
    const { account } = useServices();
    const deleteAccount = useAction(() => account.deleteAccount(), {
        onSuccess: () => showToast(t("settings.deletion.done")),
    });
    return (
        <ScreenContainer
            footer={
                <ConfirmButton
                    label={t("settings.deletion.action")}
                    tone="danger"
                    isLoading={deleteAccount.isPending}
                    dialog={{
                        title: t("settings.deletion.confirmTitle"),
                        message: t("settings.deletion.confirmMessage"),
                        confirmLabel: t("settings.deletion.confirm"),
                        isDestructive: true,
                    }}
                    onConfirm={deleteAccount.mutate}
                />
            }
        >
            <NoticeBanner tone="danger" message={t("settings.deletion.warning", { email: useProfile().email })} />
            <ContentCard>
                {CONSEQUENCES.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={t(`settings.deletion.${name}.title`)}
                        subtitle={t(`settings.deletion.${name}.text`)}
                    />
                ))}
            </ContentCard>
        </ScreenContainer>
    );
}
