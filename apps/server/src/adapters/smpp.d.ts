/** The part of the `smpp` package that the server uses. The package ships no types. */
declare module "smpp" {
    import type { EventEmitter } from "node:events";

    export type Pdu = { command_status: number; response(): Pdu };

    export type Session = EventEmitter & {
        /** Returns false when the socket is no longer writable. */
        send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
        destroy(): void;
    };

    const smpp: {
        PDU: new (command: string, parameters: object) => Pdu;
        connect(options: { host: string; port?: number; tls: boolean }): Session;
    };
    export default smpp;
}
