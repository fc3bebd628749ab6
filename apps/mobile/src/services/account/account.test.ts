import { buildStraightPath } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, vi } from "vitest";
import { ApiError } from "../api/ApiError";
import { AccountService } from "./account.service";

async function startAccountService(phone: TestPhone) {
    const account = new AccountService(phone.base, phone.recorder);
    await phone.start(account);
    return account;
}

async function signInAndRecord(phone: TestPhone, displayName: string) {
    await phone.signIn(displayName);
    await phone.recorder.startRecording("run");
    await phone.playPath(buildStraightPath(100));
    return phone.base.session.requireUserId();
}

async function readStorage({ base: { adapters } }: TestPhone) {
    const keys = await adapters.storage.getAllKeys();
    return [...keys, ...(await Promise.all(keys.map((key) => adapters.storage.getItem(key))))].join();
}

async function requestDeletionWithoutResponse(phone: TestPhone, account: AccountService) {
    vi.spyOn(phone.base.api, "call").mockRejectedValue(new ApiError("deleteAccount", null, null));
    await expect(account.deleteAccount()).rejects.toThrow(ApiError);
}

test("deletion erases the athlete from the phone and keeps another account's data", async ({ backend }) => {
    const phone = new TestPhone(backend);
    const account = await startAccountService(phone);
    const benId = await signInAndRecord(phone, "Ben");
    await account.signOut();
    const anaId = await signInAndRecord(phone, "Ana");
    await phone.recorder.finishRecording();
    await phone.recorder.startRecording("ride");

    await account.deleteAccount();
    expect(await readStorage(phone)).not.toContain(anaId);
    expect(await readStorage(phone)).toContain(`user/${benId}/`);
    expect(await phone.base.adapters.secureStorage.getItem("tokens")).toBeNull();
    expect(phone.base.location.store.getState().lastFix).toBeNull();
    expect(phone.device.store.getState().isLocationTaskRunning).toBe(false);
});

test("a deletion whose response was lost erases the phone at the next launch", async ({ backend, ana }) => {
    const phone = new TestPhone(backend);
    const account = await startAccountService(phone);
    await signInAndRecord(phone, "Ana");
    await requestDeletionWithoutResponse(phone, account);
    await ana.call("deleteAccount", {});

    const relaunchedPhone = phone.relaunch();
    await startAccountService(relaunchedPhone);
    await expect.poll(() => readStorage(relaunchedPhone)).not.toContain(ana.id);
    expect(relaunchedPhone.recorder.store.getState().recording).toBeNull();
});

test("a deletion that never reached the server erases nothing at a sign-out", async ({ backend }) => {
    const phone = new TestPhone(backend);
    const account = await startAccountService(phone);
    const userId = await signInAndRecord(phone, "Ana");
    await requestDeletionWithoutResponse(phone, account);
    await account.signOut();

    const relaunchedPhone = phone.relaunch();
    await startAccountService(relaunchedPhone);
    await relaunchedPhone.signIn("Ana");
    expect(await readStorage(relaunchedPhone)).toContain(`user/${userId}/`);
    expect(relaunchedPhone.recorder.store.getState().recording).not.toBeNull();
});
