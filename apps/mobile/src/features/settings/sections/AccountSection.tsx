import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { ContentCard } from "../../../components/ContentCard";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";

export function AccountSection(): ReactNode {
    const { t } = useTranslation();
    const { account } = useServices();
    const navigation = useAppNavigation();
    const signOut = useAction(() => account.signOut());
    return (
        <ContentCard title={t("settings.account")} subtitle={useProfile().email}>
            <ConfirmButton
                label={t("settings.signOut")}
                icon="logout"
                variant="outlined"
                isLoading={signOut.isPending}
                dialog={{
                    title: t("settings.signOutTitle"),
                    message: t("settings.signOutMessage"),
                    confirmLabel: t("settings.signOut"),
                }}
                onConfirm={signOut.mutate}
            />
            <AppButton
                label={t("settings.deletion.title")}
                variant="text"
                tone="danger"
                onPress={() => navigation.navigate("DeleteAccount")}
            />
        </ContentCard>
    );
}
