import type { ErrorResponse } from "@lapwing/core";

export class ApiError extends Error {
    constructor(
        routeName: string,
        /** Null when no response arrived. */
        readonly status: number | null,
        /** Null when the response did not come from the API, as from a proxy or a captive portal. */
        readonly refusal: ErrorResponse["error"] | null,
    ) {
        super(`routeName=${routeName} failed with status=${status} code=${refusal?.code}`);
    }
}

/** Returns the server's verdict on a request (a 4xx), or null for any failure that says nothing about it. */
export function getRefusal(error: unknown): (ErrorResponse["error"] & { status: number }) | null {
    if (!(error instanceof ApiError) || !error.refusal || !error.status || error.status >= 500) return null;
    return { ...error.refusal, status: error.status };
}
