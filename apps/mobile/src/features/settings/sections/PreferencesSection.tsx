import { getCurrencyName, UNIT_SYSTEMS, type Units } from "@lapwing/core";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { ChipGroup } from "../../../components/ChipGroup";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { Column } from "../../../components/Stack";
import { useProfileChange } from "../../../hooks/settings/useProfileChange";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { APPEARANCES } from "../../../services/preferences.service";
import { useDevicePreferences } from "../../../store/preferences.store";
import { useProfile } from "../../../store/session.store";
import { CurrencyList } from "../components/CurrencyList";

export function PreferencesSection(): ReactNode {
    const { t } = useTranslation();
    const { profile, preferences } = useServices();
    const { units, currency } = useProfile();
    const [isPickingCurrency, setIsPickingCurrency] = useState(false);
    const closePicker = (): void => setIsPickingCurrency(false);
    const changeUnits = useAction((value: Units) => profile.changeUnits(value));
    const changeCurrency = useProfileChange((value: string) =>
        profile.updateProfile({ currency: value }).then(closePicker),
    );
    const changeDevicePreferences = useAction(preferences.device.update);
    return (
        <ContentCard title={t("settings.preferences.title")}>
            <LabeledChoice
                label={t("settings.preferences.units")}
                options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.preferences.unitNames.${value}`) }))}
                value={units}
                onChange={changeUnits.mutate}
            />
            <LabeledChoice
                label={t("settings.preferences.appearance")}
                options={APPEARANCES.map((value) => ({
                    value,
                    label: t(`settings.preferences.appearanceNames.${value}`),
                }))}
                value={useDevicePreferences().appearance}
                onChange={(appearance) => changeDevicePreferences.mutate({ appearance })}
            />
            <ListRow
                icon="cash-multiple"
                title={t("settings.preferences.currency")}
                subtitle={getCurrencyName(currency)}
                onPress={() => setIsPickingCurrency(true)}
            />
            {isPickingCurrency && (
                <BottomSheet title={t("settings.preferences.currency")} hasOwnScrolling onClose={closePicker}>
                    <CurrencyList selectedCurrency={currency} onPick={changeCurrency.mutate} />
                </BottomSheet>
            )}
        </ContentCard>
    );
}

function LabeledChoice<Value>(chipProps: ComponentProps<typeof ChipGroup<Value>>): ReactNode {
    return (
        <Column gap="tiny">
            <AppText variant="label" color="secondaryText" aria-hidden>
                {chipProps.label}
            </AppText>
            <ChipGroup {...chipProps} layout="fill" />
        </Column>
    );
}
