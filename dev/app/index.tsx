import type { PlatformAdapters } from "@lapwing/mobile/src/adapters/PlatformAdapters";
import { createServices } from "@lapwing/mobile/src/services/createServices";
import { registerRootComponent } from "expo";
import { connectToBackend } from "./control";
import { DevPage } from "./DevPage";
import { fakeAlarmAdapters } from "./fakes/alarm";
import { FakeMapView } from "./fakes/FakeMapView";
import { installFakeNetwork } from "./fakes/network";
import { fakePaymentAdapters } from "./fakes/payment";
import { fakePhotoAdapters } from "./fakes/photo";
import { fakeRacingAdapters } from "./fakes/racing";
import { fakeSafetyAdapters } from "./fakes/safety";
import { fakeSharingAdapters } from "./fakes/sharing";
import { createIndexedDbStorage } from "./fakes/storage";
import { phone } from "./phone";
import { startStationaryFixes } from "./playback";
import { exposeTestHandle } from "./testHandle";

const adapters: PlatformAdapters = {
    ...phone.createAdapters({
        storage: createIndexedDbStorage("lapwing-storage"),
        secureStorage: createIndexedDbStorage("lapwing-secure-storage"),
        MapView: FakeMapView,
    }),
    ...fakeSafetyAdapters,
    ...fakePaymentAdapters,
    ...fakeSharingAdapters,
    ...fakePhotoAdapters,
    ...fakeAlarmAdapters,
    ...fakeRacingAdapters,
};

void connectToBackend().then((apiUrl) => {
    installFakeNetwork(apiUrl);
    const services = createServices(adapters, apiUrl);
    phone.handleFixes = services.handleFixes;
    startStationaryFixes();
    exposeTestHandle(services);
    registerRootComponent(() => <DevPage services={services} />);
});
