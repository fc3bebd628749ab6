import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContentCard } from "../../../components/ContentCard";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";

export function AccountSection(): ReactNode {
    const { t } = useTranslation();
    const { account } = useServices();
    const navigation = useAppNavigation();
    const [isConfirming, setIsConfirming] = useState(false);
    const signOut = useAction(() => account.signOut());
    return (
        <ContentCard title={t("settings.account")} subtitle={useProfile().email}>
            <AppButton
                label={t("settings.signOut")}
                icon="logout"
                variant="outlined"
                onPress={() => setIsConfirming(true)}
            />
            <AppButton
                label={t("settings.deletion.title")}
                variant="text"
                tone="danger"
                onPress={() => navigation.navigate("DeleteAccount")}
            />
            {isConfirming && (
                <ConfirmDialog
                    title={t("settings.signOutTitle")}
                    message={t("settings.signOutMessage")}
                    confirmLabel={t("settings.signOut")}
                    isLoading={signOut.isPending}
                    onConfirm={signOut.mutate}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
        </ContentCard>
    );
}
