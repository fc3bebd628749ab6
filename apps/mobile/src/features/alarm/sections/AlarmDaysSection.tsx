import { ALARM_DAYS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceChip } from "../../../components/ChipGroup";
import { ContentCard } from "../../../components/ContentCard";
import { Row } from "../../../components/Stack";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";

type Props = { days: number[]; onChange(days: number[]): void };

export function AlarmDaysSection({ days, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const alarmFormatter = useAlarmFormatter();
    const toggleDay = (toggledDay: number): void =>
        onChange(ALARM_DAYS.filter((day) => days.includes(day) !== (day === toggledDay)));
    return (
        <ContentCard title={t("alarm.repeat.title")} subtitle={alarmFormatter.formatDays(days)}>
            <Row isWrapping gap="small">
                {ALARM_DAYS.map((day) => (
                    <View key={day} style={styles.day}>
                        <ChoiceChip
                            role="checkbox"
                            label={alarmFormatter.formatDay(day)}
                            isSelected={days.includes(day)}
                            isFlexible
                            onPress={() => toggleDay(day)}
                        />
                    </View>
                ))}
            </Row>
        </ContentCard>
    );
}

const styles = StyleSheet.create({ day: { minWidth: "22.5%" } });
