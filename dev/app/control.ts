import { clock } from "./phone";

const CONTROL_URL = `${process.env.EXPO_PUBLIC_CONTROL_URL ?? ""}/control`;

/** Calls the control server, with POST when there is a body. It works while the fake phone is offline. */
export async function callControl<Result>(path: string, body?: unknown): Promise<Result> {
    const response = await fetch(
        CONTROL_URL + path,
        body === undefined
            ? {}
            : { method: "POST", headers: { "Content-Type": "application/json" }, body: JSON.stringify(body) },
    );
    if (!response.ok) throw new Error(`control path=${path} failed with status=${response.status}`);
    return response.json() as Promise<Result>;
}

/** Makes the page's clock follow the server's, and returns the API's URL. */
export async function connectToBackend(): Promise<string> {
    const { apiUrl, offsetMs } = await callControl<{ apiUrl: string; offsetMs: number }>("/config");
    clock.setOffset(offsetMs);
    new EventSource(`${CONTROL_URL}/clock`).onmessage = ({ data }) => raiseClockOffset(Number(data));
    return apiUrl;
}

/** Moves the shared clock forward to `timeMs`. The server goes first, so that it never sees a future fix. */
export async function advanceClockTo(timeMs: number): Promise<void> {
    if (timeMs > clock.now()) raiseClockOffset(await callControl("/clock", { offsetMs: timeMs - Date.now() }));
}

function raiseClockOffset(offsetMs: number): void {
    if (offsetMs > clock.offsetMs) clock.setOffset(offsetMs);
}
