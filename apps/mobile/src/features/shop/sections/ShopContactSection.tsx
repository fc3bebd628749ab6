import type { ShopContact } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { useAction } from "../../../hooks/useAction";

type Props = { contact: ShopContact; orderNumber: number };

export function ShopContactSection({ contact: { contactEmail, postalAddress }, orderNumber }: Props): ReactNode {
    const { t } = useTranslation();
    const subject = encodeURIComponent(t("orders.number", { number: orderNumber }));
    const composeMail = useAction(() => Linking.openURL(`mailto:${contactEmail}?subject=${subject}`));
    return (
        <ContentCard title={t("orders.help")}>
            <AppText selectable>{`${contactEmail}\n${postalAddress}`}</AppText>
            <AppButton
                label={t("orders.emailShop")}
                icon="email-outline"
                variant="outlined"
                onPress={composeMail.mutate}
            />
        </ContentCard>
    );
}
