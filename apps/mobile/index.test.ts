import { signInWithoutServer } from "@lapwing/dev/test/signInWithoutServer";
import type { LocationObject } from "expo-location";
import type { TaskManagerTaskExecutor } from "expo-task-manager";
import type { Services } from "./src/services/createServices";
import "./test/mockDevice";

const START_TIME_MS = Date.UTC(2027, 0, 4, 8);
const DEGREES_PER_METER = 1 / 111_195;

jest.mock("./src/App", () => ({ App: "App" }));

/** Evaluates the production entry in a new module registry, as a new process would, and renders nothing. */
function launchHeadless() {
    jest.resetModules();
    require("./index");
    const runTask: TaskManagerTaskExecutor = require("expo-task-manager").defineTask.mock.calls[0][1];
    const services: Services = require("expo").registerRootComponent.mock.calls[0][0]().props.services;
    const deliverLocations = (startSecond: number, endSecond: number) => {
        jest.setSystemTime(START_TIME_MS + endSecond * 1000);
        const locations = Array.from({ length: endSecond - startSecond }, (_, index) =>
            buildLocation(startSecond + index),
        );
        return runTask({
            data: { locations },
            error: null,
            executionInfo: { eventId: "1", taskName: "lapwing-location" },
        });
    };
    return { services, deliverLocations };
}

/** A ride due north at 6 m/s. */
function buildLocation(second: number): LocationObject {
    const latitude = 51 + 6 * second * DEGREES_PER_METER;
    return {
        timestamp: START_TIME_MS + second * 1000,
        coords: { latitude, longitude: 12, altitude: 100, accuracy: 5, altitudeAccuracy: 5, heading: 0, speed: 6 },
    };
}

test("the production task records with frozen timers and no React tree, across two process deaths", async () => {
    jest.useFakeTimers({ now: START_TIME_MS });
    const firstLaunch = launchHeadless();
    await firstLaunch.services.start();
    await signInWithoutServer(firstLaunch.services);
    await firstLaunch.services.recorder.startRecording("ride");
    await firstLaunch.deliverLocations(0, 60);

    const { deliverLocations } = launchHeadless();
    await Promise.all([deliverLocations(60, 90), deliverLocations(90, 121)]);

    const { services } = launchHeadless();
    await services.start();
    expect(services.recorder.store.getState().recording).toMatchObject({ isRecovered: true });
    const activity = await services.activities.getRepository().readActivity(await services.recorder.finishRecording());
    expect(activity?.points).toHaveLength(121);
    expect(activity?.stats).toMatchObject({ distanceM: expect.closeTo(720, 0), movingSeconds: 120 });
});
