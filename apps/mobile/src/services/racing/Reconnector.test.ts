import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, onTestFinished, vi } from "vitest";
import { RealtimeSocket } from "./RealtimeSocket";
import { Reconnector } from "./Reconnector";

test("the delay between failed attempts doubles up to 8 s", async ({ backend }) => {
    const phone = new TestPhone(backend, { state: { isOnline: false } });
    const attemptTimesS: number[] = [];
    const register = async () => {
        attemptTimesS.push(performance.now() / 1000);
        throw new Error("connection refused");
    };
    new Reconnector(phone.base, new RealtimeSocket(backend.apiUrl), { register, onMessage: vi.fn() }, vi.fn()).start();
    await (await phone.start()).signIn();

    vi.useFakeTimers({ toFake: ["setInterval", "performance"] });
    const randomSpy = vi.spyOn(Math, "random").mockReturnValue(0);
    onTestFinished(() => randomSpy.mockRestore());
    phone.device.store.setState({ isOnline: true });
    await vi.advanceTimersByTimeAsync(30_000);
    vi.useRealTimers();
    expect(attemptTimesS).toEqual([0, 1, 3, 7, 15, 23]);
});
