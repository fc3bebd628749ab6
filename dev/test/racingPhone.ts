import type { ActivityType } from "@lapwing/core";
import { RacingService } from "@lapwing/mobile/src/services/racing/racing.service";
import { vi } from "vitest";
import type { PhoneState } from "../shared/FakePhone";
import { buildStraightPath } from "../shared/generateTrack";
import { TestPhone } from "./TestPhone";

async function startRacing(phone: TestPhone) {
    const racing = new RacingService(phone.base, phone.recorder);
    await phone.start(racing);
    return {
        phone,
        racing,
        getNotificationTitles: () => phone.device.store.getState().notifications.map(({ title }) => title),
        listPersonalBests: (type: ActivityType) =>
            racing.sprints.listPersonalBests(type, phone.activities.getRepository()),
        moveNorth: (distanceM: number, speedMps: number) =>
            phone.playPath(buildStraightPath(distanceM, phone.device.store.getState().position!), speedMps),
        relaunch: () => startRacing(phone.relaunch()),
    };
}

/** Starts a phone with the racing services, signed in as Ana. */
export async function startRacingPhone(
    backend: ConstructorParameters<typeof TestPhone>[0],
    state?: Partial<PhoneState>,
) {
    const vibration = { playPulses: vi.fn(), cancelPulses: vi.fn() };
    const racingPhone = await startRacing(new TestPhone(backend, { adapters: { vibration }, state }));
    await racingPhone.phone.signIn();
    return { ...racingPhone, vibration };
}
