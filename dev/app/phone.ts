import { DevClock } from "../shared/DevClock";
import { FakePhone, type PhoneState } from "../shared/FakePhone";

const STATE_KEY = "lapwing-dev-phone";

export const clock = new DevClock();

// A page load stands for a launch after a force close: the settings persist, and the location task is silent.
export const phone = new FakePhone(clock, {
    ...(JSON.parse(localStorage.getItem(STATE_KEY) ?? "{}") as Partial<PhoneState>),
    isScreenLocked: false,
    isShowingSettings: false,
    isLocationTaskRunning: false,
});
phone.store.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));
