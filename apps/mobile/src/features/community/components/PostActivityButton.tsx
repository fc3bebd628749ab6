import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

type Props = { activityId: string };

export function PostActivityButton({ activityId }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <AppButton
            label={t("community.post")}

            isFlexible
            onPress={() => navigation.navigate("Composer", { activityId })}
        />
    );
}
