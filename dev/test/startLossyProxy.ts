import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** Forwards TCP to a test's own server. Without signal it drops the traffic and closes nothing, as a tunnel does. */
export async function startLossyProxy(targetUrl: string) {
    const { hostname, port } = new URL(targetUrl);
    const sockets: Socket[] = [];
    const trackSocket = (socket: Socket) => {
        sockets.push(socket);
        return socket.on("error", () => socket.destroy());
    };
    let hasSignal = true;
    const server = createServer((client) => {
        trackSocket(client);
        if (hasSignal) client.pipe(trackSocket(connect(Number(port), hostname))).pipe(client);
    });
    await once(server.listen(0, hostname), "listening");
    onTestFinished(() => {
        server.close();
        for (const socket of sockets) socket.destroy();
    });
    return {
        url: `http://${hostname}:${(server.address() as AddressInfo).port}`,
        /** The connections that are open stay silent for good. */
        loseSignal() {
            hasSignal = false;
            for (const socket of sockets) socket.unpipe();
        },
        regainSignal() {
            hasSignal = true;
        },
    };
}
