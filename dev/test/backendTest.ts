import { test as baseTest } from "vitest";
import { startDevBackend, type DevBackend } from "../server/startDevBackend";
import { signInAthlete, type TestAthlete } from "../server/testClient";

/** A test with its own server, clock and database, and two signed-in athletes. Each is created only when used. */
export const test = baseTest.extend<{ backend: DevBackend; ana: TestAthlete; ben: TestAthlete }>({
    async backend({ task: _task }, provide) {
        const backend = await startDevBackend();
        await provide(backend);
        await backend.close();
    },
    ana: async ({ backend }, provide) => provide(await signInAthlete(backend, "Ana")),
    ben: async ({ backend }, provide) => provide(await signInAthlete(backend, "Ben")),
});
