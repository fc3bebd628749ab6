import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { ConfirmDialog } from "./ConfirmDialog";

type Props = { hasDraft: boolean };

/** Asks before the athlete leaves a screen that holds an unsent draft. */
export function DiscardGuard({ hasDraft }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));
    if (!blockedAction) return null;
    return (
        <ConfirmDialog
            title={t("common.discardDraft.title")}
            message={t("common.discardDraft.message")}
            confirmLabel={t("common.discardDraft.confirm")}
            dismissLabel={t("common.discardDraft.dismiss")}
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            onDismiss={() => setBlockedAction(null)}
        />
    );
}
