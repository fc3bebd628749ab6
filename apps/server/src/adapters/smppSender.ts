import { randomInt } from "node:crypto";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { urlToHttpOptions } from "node:url";
import { SECOND_MS } from "@lapwing/core";
import smpp, { type Pdu } from "smpp";
import type { SmsSender } from "./smsSender";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_SENDER = "Lapwing";
const SMPP_VERSION = 0x34;
const ESM_CLASS_HAS_HEADER = 0x40;
const INTERNATIONAL_ADDRESS = { ton: 1, npi: 1 };
const ALPHANUMERIC_ADDRESS = { ton: 5, npi: 0 };

/** These characters have the same code in GSM 03.38 and ASCII, either of which can be a center's default alphabet. */
const PORTABLE_TEXT = /^[A-Za-z0-9 !"#%&'()*+,./:;<=>?-]*$/;
const DEFAULT_ALPHABET = { dataCoding: 0, maxByteCount: 160, partByteCount: 153 };
const UCS2_ALPHABET = { dataCoding: 8, maxByteCount: 140, partByteCount: 134 };

type Connection = { submitMessage(parameters: object): Promise<void>; close(): Promise<void> };

/** Returns the `submit_sm` parameters of each part. Several parts carry a concatenation header (3GPP TS 23.040). */
function encodeParts(text: string): object[] {
    const isPortable = PORTABLE_TEXT.test(text);
    const { dataCoding, maxByteCount, partByteCount } = isPortable ? DEFAULT_ALPHABET : UCS2_ALPHABET;
    const bytes = isPortable ? Buffer.from(text, "ascii") : Buffer.from(text, "utf16le").swap16();
    if (bytes.length <= maxByteCount) return [{ data_coding: dataCoding, short_message: bytes }];

    const reference = randomInt(256);
    const partCount = Math.ceil(bytes.length / partByteCount);
    return Array.from({ length: partCount }, (_, index) => ({
        data_coding: dataCoding,
        esm_class: ESM_CLASS_HAS_HEADER,
        short_message: Buffer.concat([
            Buffer.from([5, 0, 3, reference, partCount, index + 1]),
            bytes.subarray(index * partByteCount, (index + 1) * partByteCount),
        ]),
    }));
}

function openConnection(url: URL, timeoutMs: number): Connection {
    const session = smpp.connect({
        host: urlToHttpOptions(url).hostname ?? "",
        port: Number(url.port) || undefined,
        tls: url.protocol === "ssmpp:",
    });
    session.on("error", () => session.destroy());
    session.on("enquire_link", (pdu: Pdu) => session.send(pdu.response()));
    const closeReason = once(session, "close").then(() => "connection closed", String);

    async function sendCommand(command: string, parameters: object = {}): Promise<void> {
        const response = await Promise.race([
            new Promise<Pdu>((resolve) => session.send(new smpp.PDU(command, parameters), resolve)),
            closeReason,
            delay(timeoutMs, `no response within timeoutMs=${timeoutMs}`, { ref: false }),
        ]);
        if (typeof response === "string") throw new Error(`SMPP command=${command} failed: ${response}`);
        if (response.command_status !== 0)
            throw new Error(`SMPP command=${command} failed with status=${response.command_status}`);
    }

    const binding = sendCommand("bind_transmitter", {
        system_id: decodeURIComponent(url.username),
        password: decodeURIComponent(url.password),
        interface_version: SMPP_VERSION,
    });
    const destroySession = (): void => session.destroy();
    return {
        submitMessage: (parameters) => binding.then(() => sendCommand("submit_sm", parameters)),
        close: () => binding.then(() => sendCommand("unbind")).then(destroySession, destroySession),
    };
}

/**
 * `smppUrl` is `smpp://system_id:password@host:port?from=sender`, or `ssmpp://` for TLS.
 * Concurrent messages share one bind, because centers limit binds. It ends with the last of them, so none goes stale.
 */
export function createSmppSender(smppUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): SmsSender {
    const url = new URL(smppUrl);
    // An unescaped + in a query reads as a space.
    const sender = url.searchParams.get("from")?.replace(/^[+ ]/, "") || DEFAULT_SENDER;
    const senderAddress = /^\d+$/.test(sender) ? INTERNATIONAL_ADDRESS : ALPHANUMERIC_ADDRESS;
    let sharedConnection: Connection | null = null;
    let pendingCount = 0;

    return {
        async sendSms({ to, text }) {
            const connection = (sharedConnection ??= openConnection(url, timeoutMs));
            pendingCount++;
            try {
                for (const part of encodeParts(text)) {
                    await connection.submitMessage({
                        ...part,
                        source_addr: sender,
                        source_addr_ton: senderAddress.ton,
                        source_addr_npi: senderAddress.npi,
                        destination_addr: to.replace("+", ""),
                        dest_addr_ton: INTERNATIONAL_ADDRESS.ton,
                        dest_addr_npi: INTERNATIONAL_ADDRESS.npi,
                    });
                }
            } finally {
                if (--pendingCount === 0) {
                    sharedConnection = null;
                    void connection.close();
                }
            }
        },
    };
}
