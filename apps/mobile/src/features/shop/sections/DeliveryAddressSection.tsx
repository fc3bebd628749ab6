import { formatAddressLines, type Address } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonAction } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";

type Props = { address: Address; action?: ButtonAction };

export function DeliveryAddressSection({ address, action }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <ContentCard title={t("checkout.deliverTo")} action={action}>
            <AppText>{formatAddressLines(address).join("\n")}</AppText>
        </ContentCard>
    );
}
