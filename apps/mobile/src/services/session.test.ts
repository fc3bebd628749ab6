import { HOUR_MS } from "@lapwing/core";
import { DevClock } from "@lapwing/dev/shared/DevClock";
import { createMemoryStorage } from "@lapwing/dev/shared/memoryStorage";
import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, vi } from "vitest";

test("concurrent requests share one early token refresh", async ({ backend }) => {
    const phone = await (await new TestPhone(backend, { state: { isOnline: false } }).start()).signIn();
    const requestPaths: unknown[] = [];
    backend.context.httpServer.prependListener("request", ({ url }) => requestPaths.push(url));
    backend.clock.advanceTime(HOUR_MS);
    await Promise.all([1, 2].map(() => phone.base.api.call("getProfile", {})));
    expect(requestPaths).toEqual(["/auth/refresh", "/me", "/me"]);
});

test("a phone whose clock is behind refreshes after a 401 and stays signed in", async ({ backend }) => {
    const phone = await (await new TestPhone({ ...backend, clock: new DevClock() }).start()).signIn();
    backend.clock.advanceTime(HOUR_MS);
    expect((await phone.base.api.call("getProfile", {})).id).toBe(phone.base.session.getUserId());
});

test("a failed keychain read is not a sign-out", async ({ backend }) => {
    const secureStorage = createMemoryStorage();
    const firstLaunch = await (await new TestPhone(backend, { adapters: { secureStorage } }).start()).signIn();
    const { base } = await firstLaunch.relaunch({ isOnline: false }).start();
    vi.spyOn(secureStorage, "getItem").mockRejectedValueOnce(new Error("keychain is locked"));
    await expect(base.api.call("getProfile", {})).rejects.toThrow("keychain is locked");
    expect((await base.api.call("getProfile", {})).id).toBe(base.session.getUserId());
});
