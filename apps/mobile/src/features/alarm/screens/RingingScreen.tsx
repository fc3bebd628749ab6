import { MINUTE_MS, SNOOZE_DURATION_MS, type AlarmRing } from "@lapwing/core";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppHeader } from "../../../components/AppHeader";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useServices } from "../../../providers/servicesContext";
import { runInBackground } from "../../../services/runInBackground";
import { SosButton } from "../../sos/components/SosButton";
import { RingingClockSection } from "../sections/RingingClockSection";
import { RingingTaskSection } from "../sections/RingingTaskSection";

type Props = { ring: AlarmRing };

export function RingingScreen({ ring }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const { keepAwake } = services.adapters;

    useEffect(() => {
        Keyboard.dismiss();
        runInBackground("activateKeepAwake", keepAwake.activate());
        return () => runInBackground("deactivateKeepAwake", keepAwake.deactivate());
    }, [keepAwake]);

    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
        return () => subscription.remove();
    }, []);

    const canSnooze = ring.snoozedUntilMs === null;
    const snoozeButton = (
        <AppButton
            label={t(canSnooze ? "alarm.ringing.snooze" : "alarm.ringing.snoozeUsed", {
                minutes: SNOOZE_DURATION_MS / MINUTE_MS,
            })}
            icon="alarm-snooze"
            variant="outlined"
            isDisabled={!canSnooze}
            onPress={() => services.alarm.snoozeAlarm()}
        />
    );
    return (
        <View role="dialog" aria-label={t("alarm.singleTitle")} style={StyleSheet.absoluteFill}>
            <AppHeader title={t("alarm.singleTitle")}>
                <SosButton />
            </AppHeader>
            <ScreenContainer footer={snoozeButton}>
                <RingingClockSection ring={ring} />
                <RingingTaskSection key={ring.task} ring={ring} />
            </ScreenContainer>
        </View>
    );
}
