import { getCountryName, getEmergencyNumbers } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useContacts } from "../../../store/contacts.store";
import { useCountryOverride } from "../../../store/safety.store";
import { EmergencyCountryPicker } from "../components/EmergencyCountryPicker";

export function SafetySettingsSection(): ReactNode {
    const { t } = useTranslation();
    const { location } = useServices().safety;
    const navigation = useAppNavigation();
    const contactNames = useContacts().map(({ name }) => name);
    const overrideCode = useCountryOverride()?.countryCode;
    const [isPicking, setIsPicking] = useState(false);
    const setOverride = useAction((countryCode: string | null) => location.setCountryOverride(countryCode));
    const describeOverride = (countryCode: string): string =>
        t("sos.settings.override", {
            country: getCountryName(countryCode),
            number: getEmergencyNumbers(countryCode).primary,
        });
    return (
        <ContentCard title={t("sos.settings.title")}>
            <ListRow
                icon="account-heart-outline"
                title={t("contacts.title")}
                subtitle={contactNames.join(", ") || t("contacts.none")}
                onPress={() => navigation.navigate("EmergencyContacts")}
            />
            <ListRow
                icon="earth"
                title={t("sos.settings.country")}
                subtitle={overrideCode ? describeOverride(overrideCode) : t("sos.settings.automatic")}
                onPress={() => setIsPicking(true)}
            />
            {overrideCode && (
                <AppButton
                    label={t("sos.settings.useAutomatic")}
                    variant="outlined"
                    onPress={() => setOverride.mutate(null)}
                />
            )}
            {isPicking && (
                <EmergencyCountryPicker
                    title={t("sos.settings.country")}
                    onPick={setOverride.mutate}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </ContentCard>
    );
}
