import { phone } from "../phone";

/** Chromium refuses port 1 without opening a connection. */
const UNREACHABLE_HOST = "127.0.0.1:1";

/** Makes the app's requests and sockets to `apiUrl` fail while the fake phone is offline. */
export function installFakeNetwork(apiUrl: string): void {
    const apiHost = new URL(apiUrl).host;
    const resolveUrl = (url: string | URL): string =>
        phone.store.getState().isOnline ? String(url) : String(url).replace(apiHost, UNREACHABLE_HOST);

    window.XMLHttpRequest = class extends XMLHttpRequest {
        override open(method: string, url: string | URL): void {
            super.open(method, resolveUrl(url));
        }
    };
    window.WebSocket = class extends WebSocket {
        constructor(url: string | URL, protocols?: string | string[]) {
            super(resolveUrl(url), protocols);
            if (String(url).includes(apiHost))
                this.addEventListener(
                    "close",
                    phone.watchState("isOnline", (isOnline) => isOnline || this.close()),
                );
        }
    };
}
