import { AlarmEditorScreen } from "../../features/alarm/screens/AlarmEditorScreen";
import { AlarmsScreen } from "../../features/alarm/screens/AlarmsScreen";
import { defineScreen } from "../defineScreen";

export const alarmScreens = {
    Alarms: defineScreen(AlarmsScreen, "alarm.title"),
    AlarmEditor: defineScreen(AlarmEditorScreen, "alarm.singleTitle"),
};
