import { MAX_ALARM_COUNT } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppButton, type ButtonAction } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { EmptyState } from "../../../components/EmptyState";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAlarms } from "../../../store/alarm.store";
import { AlarmCard } from "../components/AlarmCard";
import { AlarmPermissionBanner } from "../components/AlarmPermissionBanner";

export function AlarmsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const alarms = useAlarms();
    const addAction: ButtonAction = {
        label: t("alarm.add"),
        icon: "plus",
        onPress: () => navigation.navigate("AlarmEditor"),
    };

    if (alarms.length === 0) {
        return (
            <ScreenContainer>
                <EmptyState
                    icon="alarm"
                    title={t("alarm.emptyTitle")}
                    message={t("alarm.emptyMessage")}
                    action={addAction}
                />
            </ScreenContainer>
        );
    }
    const footer =
        alarms.length < MAX_ALARM_COUNT ? (
            <AppButton {...addAction} />
        ) : (
            <AppText variant="caption" color="secondaryText" isCentered>
                {t("alarm.limit", { maxCount: MAX_ALARM_COUNT })}
            </AppText>
        );
    return (
        <ScreenContainer footer={footer}>
            <AlarmPermissionBanner />
            {alarms.map((alarm) => (
                <AlarmCard key={alarm.id} alarm={alarm} />
            ))}
            <NoticeBanner
                tone="primary"
                icon="volume-high"
                message={t(Platform.OS === "ios" ? "alarm.volumeHint.ios" : "alarm.volumeHint.android")}
            />
        </ScreenContainer>
    );
}
