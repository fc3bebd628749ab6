import { parseAlarmTime } from "@lapwing/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { Platform, TouchableOpacity } from "react-native";
import { useTheme } from "react-native-paper";
import type { TimePickerProps } from "../alarm";

export function NativeTimePicker({ label, time, onChange, children }: TimePickerProps): ReactNode {
    const themeVariant = useTheme().dark ? "dark" : "light";
    const { hour, minute } = parseAlarmTime(time);
    const pickerProps = {
        mode: "time",
        // A fixed day without a daylight-saving change, on which every time exists.
        value: new Date(2025, 0, 15, hour, minute),
        onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, "HH:mm")),
    } as const;
    if (Platform.OS === "ios") return <DateTimePicker {...pickerProps} display="spinner" themeVariant={themeVariant} />;
    return (
        <TouchableOpacity
            accessibilityRole="button"
            aria-label={label}
            onPress={() => DateTimePickerAndroid.open(pickerProps)}
        >
            {children}
        </TouchableOpacity>
    );
}
