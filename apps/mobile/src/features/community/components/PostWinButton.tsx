import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

type Props = { activityId: string | null; duelId: string | null; suggestedText: string };

export function PostWinButton({ activityId, duelId, suggestedText }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <AppButton
            label={t("community.postWin")}
            icon="trophy-outline"
            onPress={() => navigation.navigate("Composer", { activityId, suggestedText, win: { duelId } })}
        />
    );
}
