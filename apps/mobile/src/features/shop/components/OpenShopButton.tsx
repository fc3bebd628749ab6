import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "../../../components/IconAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

export function OpenShopButton(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return <IconAction icon="shopping-outline" label={t("shop.title")} onPress={() => navigation.navigate("Shop")} />;
}
