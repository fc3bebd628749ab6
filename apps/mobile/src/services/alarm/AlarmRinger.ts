import { getRemainingSnoozeMs, planAlarmNotifications, type AlarmState } from "@lapwing/core";
import { Mutex } from "async-mutex";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";
import { i18n } from "../../i18n/i18n";

/** Makes the phone's sound and scheduled notifications match a state. Neither waits for the other. */
export class AlarmRinger {
    private readonly soundQueue = new Mutex();
    private readonly notificationQueue = new Mutex();

    constructor(
        private readonly adapters: Pick<PlatformAdapters, "alarmSound" | "alarmScheduler" | "lifecycle" | "locale">,
    ) {}

    async applyState(state: AlarmState, nowMs: number): Promise<void> {
        await Promise.all([
            this.soundQueue.runExclusive(() => this.updateSound(state, nowMs)),
            this.notificationQueue.runExclusive(() => this.updateNotifications(state, nowMs)),
        ]);
    }

    private async updateSound({ ring }: AlarmState, nowMs: number): Promise<void> {
        const { alarmSound } = this.adapters;
        if (ring && getRemainingSnoozeMs(ring, nowMs) === 0) await alarmSound.start();
        else alarmSound.stop();
    }

    private async updateNotifications(state: AlarmState, nowMs: number): Promise<void> {
        const { alarmScheduler, lifecycle, locale } = this.adapters;
        await alarmScheduler.replaceNotifications(
            planAlarmNotifications(state, nowMs, locale.getTimeZone()).map(({ task, trigger }) => ({
                title: i18n.t("alarm.ringing.title"),
                body: i18n.t(`alarm.notification.${task}`),
                trigger,
            })),
        );
        // In the background, the delivered notifications are what rings.
        if (!state.ring || lifecycle.isForeground()) await alarmScheduler.dismissNotifications();
    }
}
