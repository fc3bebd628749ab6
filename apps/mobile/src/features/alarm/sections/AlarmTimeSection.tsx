import type { AlarmSettings } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { Column } from "../../../components/Stack";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useServices } from "../../../providers/servicesContext";
import { RingDelayChip } from "../components/RingDelayChip";

type Props = { settings: AlarmSettings; onChange(time: string): void };

export function AlarmTimeSection({ settings, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { TimePicker } = useServices().adapters;
    const time = useAlarmFormatter().formatTime(settings.time);
    return (
        <ContentCard>
            <Column style={styles.content}>
                <TimePicker label={t("alarm.changeTimeLabel", { time })} time={settings.time} onChange={onChange}>
                    <AppText variant="hero" isCentered numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
                        {time}
                    </AppText>
                    <AppText variant="strong" color="primary" isCentered>
                        {t("alarm.changeTime")}
                    </AppText>
                </TimePicker>
                <RingDelayChip settings={settings} />
            </Column>
        </ContentCard>
    );
}

const styles = StyleSheet.create({ content: { alignItems: "center" }, time: { fontSize: 52, lineHeight: 60 } });
