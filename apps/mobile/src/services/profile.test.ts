import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect } from "vitest";
import { ProfileService } from "./profile.service";

test("a response never reverts newer units, and sent units yield to another phone's", async ({ backend, ana }) => {
    const phone = new TestPhone(backend);
    const service = new ProfileService(phone.base);
    await (await phone.start()).signIn();
    const { store } = phone.base.session;

    const olderRequest = service.updateProfile({ displayName: "Ana R" });
    await service.changeUnits("mi");
    const shownUnits = new Set([store.getState().profile?.units]);
    store.subscribe(({ profile }) => shownUnits.add(profile?.units));
    await olderRequest;
    await service.updateProfile({ currency: "CHF" });
    expect([...shownUnits]).toEqual(["mi"]);
    expect((await ana.call("getProfile", {})).units).toBe("mi");

    await ana.call("updateProfile", { body: { units: "km" } });
    await service.updateProfile({ currency: "EUR" });
    expect(store.getState().profile?.units).toBe("km");
});
