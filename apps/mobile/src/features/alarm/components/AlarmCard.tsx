import type { Alarm } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppSwitch } from "../../../components/AppSwitch";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useIsTaskAvailable, usePromptingAction } from "../../../hooks/alarm/useAlarmPermissions";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { useServices } from "../../../providers/servicesContext";
import { SPACING } from "../../../theme/tokens";
import { RingDelayChip } from "./RingDelayChip";

type Props = { alarm: Alarm };

export function AlarmCard({ alarm }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const navigation = useAppNavigation();
    const alarmFormatter = useAlarmFormatter();
    const openAppSettings = useOpenAppSettings();
    const isTaskAvailable = useIsTaskAvailable(alarm.task);
    const setEnabled = usePromptingAction((isEnabled: boolean) =>
        isEnabled ? services.alarm.saveAlarm(alarm.id, alarm) : services.alarm.disableAlarm(alarm.id),
    );
    const time = alarmFormatter.formatTime(alarm.time);
    return (
        <ContentCard>
            <Row>
                <Touchable
                    onPress={() => navigation.navigate("AlarmEditor", { alarmId: alarm.id })}
                    style={styles.summary}
                >
                    <AppText variant="display" color={alarm.isEnabled ? "text" : "secondaryText"}>
                        {time}
                    </AppText>
                    <AppText variant="caption" color="secondaryText">
                        {`${alarmFormatter.formatDays(alarm.days)} · ${alarmFormatter.formatGoal(alarm)}`}
                    </AppText>
                    {alarm.isEnabled && <RingDelayChip settings={alarm} />}
                </Touchable>
                <AppSwitch
                    label={t("alarm.switchLabel", { time })}
                    isOn={alarm.isEnabled}
                    onChange={setEnabled.mutate}
                />
            </Row>
            {alarm.isEnabled && isTaskAvailable === false && (
                <NoticeBanner
                    message={t("alarm.unavailableInList", { reason: t(`alarm.unavailable.${alarm.task}`) })}
                    action={{ label: t("common.openSettings"), onPress: openAppSettings }}
                />
            )}
        </ContentCard>
    );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: SPACING.tiny } });
