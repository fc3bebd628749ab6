import type { ErrorResponse } from "@lapwing/core";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { HttpError } from "./HttpError";

/** Express and its body parser mark a malformed request with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function convertToHttpError(error: unknown): HttpError {
    if (error instanceof HttpError) return error;
    const status = clientErrorSchema.safeParse(error).data?.status ?? 500;
    if (status === 413) {
        return new HttpError("body exceeds maxBodyBytes", {
            status,
            code: "too_large",
            userMessage: "That is too large to send.",
        });
    }
    if (status < 500) {
        return new HttpError("request is malformed", {
            status,
            code: "malformed_request",
            userMessage: "We couldn't read that request.",
        });
    }
    return new HttpError("unhandled error", {
        status,
        code: "internal_error",
        userMessage: "Something went wrong on our side. Please try again.",
    });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, _request, response, next) => {
        if (response.headersSent) return next(error);
        const { message, options } = convertToHttpError(error);
        if (options.status >= 500) logger.error({ error }, "request failed");
        response.locals.refusal = message;
        const body: ErrorResponse = {
            error: { code: options.code, message: options.userMessage, fields: options.fields },
        };
        response.status(options.status).json(body);
    };
}
