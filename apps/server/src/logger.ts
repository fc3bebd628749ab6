import { pino, type DestinationStream, type Logger } from "pino";

/** Keeps only fields that cannot hold user data: driver errors attach rows, and HTTP errors attach bodies. */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) return { message: String(error) };
    return { name: error.name, message: error.message, stack: error.stack };
}

/** Log an exception under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { error: serializeError } }, destination);
}
