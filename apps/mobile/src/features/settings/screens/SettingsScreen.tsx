import type { ReactNode } from "react";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { SafetySettingsSection } from "../../sos/sections/SafetySettingsSection";
import { AccountSection } from "../sections/AccountSection";

export function SettingsScreen(): ReactNode {
    return (
        <ScreenContainer>
            <SafetySettingsSection />
            <AccountSection />
        </ScreenContainer>
    );
}
