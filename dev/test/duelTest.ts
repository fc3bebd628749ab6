import { makeFriends } from "../server/makeFriends";
import { connectTestSocket, type TestSocket } from "../server/testSocket";
import { test as backendTest } from "./backendTest";

/** Adds a socket for each athlete to the backend test. Using `benSocket` also makes the two friends. */
export const test = backendTest.extend<{ anaSocket: TestSocket; benSocket: TestSocket }>({
    anaSocket: async ({ backend, ana }, provide) => provide(await connectTestSocket(backend.apiUrl, ana)),
    async benSocket({ backend, ana, ben }, provide) {
        await makeFriends(ana, ben);
        await provide(await connectTestSocket(backend.apiUrl, ben));
    },
});
