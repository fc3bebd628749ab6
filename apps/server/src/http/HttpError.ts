import type { z } from "zod";

type HttpErrorOptions = {
    status: number;
    /** A stable snake_case identifier that clients branch on. */
    code: string;
    /** Sent in the response, in the athlete's words. */
    userMessage: string;
    fields?: Record<string, string>;
};

/** A refusal. `message` is technical and goes only to the log, so it names no token, address or coordinate. */
export class HttpError extends Error {
    constructor(
        message: string,
        readonly options: HttpErrorOptions,
    ) {
        super(message);
    }
}

/** Also covers a row of another athlete, so that a response does not reveal that the row exists. */
export function createNotFoundError(resourceName: string, id: string): HttpError {
    return new HttpError(`no ${resourceName} with id=${id} is visible to the caller`, {
        status: 404,
        code: "not_found",
        userMessage: `This ${resourceName} is no longer available.`,
    });
}

export function createUnauthorizedError(message: string): HttpError {
    return new HttpError(message, { status: 401, code: "unauthorized", userMessage: "Please sign in again." });
}

export function createValidationError({ issues }: z.ZodError): HttpError {
    const fields = Object.fromEntries(issues.slice(0, 20).map((issue) => [issue.path.join("."), issue.message]));
    return new HttpError(`invalid fields=${Object.keys(fields).join(",")}`, {
        status: 400,
        code: "invalid_input",
        userMessage: "Some of those details aren't valid. Please check them and try again.",
        fields,
    });
}
