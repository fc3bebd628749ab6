import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";

/** OpenStreetMap's licence requires this wherever its ways are shown. */
export function OpenStreetMapCredit(): ReactNode {
    const { t } = useTranslation();
    return (
        <AppText variant="caption" color="secondaryText">
            {t("challenges.credit")}
        </AppText>
    );
}
