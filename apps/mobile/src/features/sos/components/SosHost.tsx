import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { useLocationPermission } from "../../../hooks/location/useLocationPermission";
import { useServices } from "../../../providers/servicesContext";
import { CallSection } from "../sections/CallSection";
import { LiveShareSection } from "../sections/LiveShareSection";
import { PositionSection } from "../sections/PositionSection";

export function SosHost(): ReactNode {
    const { t } = useTranslation();
    const { sheetStore } = useServices().safety;
    return (
        useStore(sheetStore, (state) => state.isOpen) && (
            <BottomSheet title={t("sos.title")} onClose={() => sheetStore.setState({ isOpen: false })}>
                <SosSheetContent />
            </BottomSheet>
        )
    );
}

function SosSheetContent(): ReactNode {
    const { t } = useTranslation();
    const { location } = useServices().safety;
    // The permission is read again after a grant and on each return to the app, and both call for a new fix.
    const permissionReadTimeMs = useLocationPermission().dataUpdatedAt;
    useEffect(() => void location.refreshFix(), [location, permissionReadTimeMs]);
    return (
        <>
            <CallSection />
            <LiveShareSection />
            <PositionSection />
            <AppText variant="caption" color="secondaryText" isCentered>
                {t("sos.disclaimer")}
            </AppText>
        </>
    );
}
