import { getEmergencyNumbers } from "@lapwing/core";
import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { CountryPickerSheet } from "../../../components/CountryPickerSheet";

type Props = { title: string; onPick(countryCode: string): void; onClose(): void };

export function EmergencyCountryPicker({ title, onPick, onClose }: Props): ReactNode {
    return (
        <CountryPickerSheet
            title={title}
            renderTrailing={(countryCode) => (
                <AppText variant="strong" color="secondaryText">
                    {getEmergencyNumbers(countryCode).primary}
                </AppText>
            )}
            onPick={(countryCode) => {
                onPick(countryCode);
                onClose();
            }}
            onClose={onClose}
        />
    );
}
