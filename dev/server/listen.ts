import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** Binds `httpServer` and returns its URL. Port 0 takes a free port. */
export async function listenOnPort(httpServer: Server, port = 0, host = "127.0.0.1"): Promise<string> {
    await once(httpServer.listen(port, host), "listening");
    return `http://${host}:${(httpServer.address() as AddressInfo).port}`;
}

export async function closeHttpServer(httpServer: Server): Promise<void> {
    const closed = once(httpServer.close(), "close");
    httpServer.closeAllConnections();
    await closed;
}
