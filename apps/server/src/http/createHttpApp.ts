import { promisify } from "node:util";
import { routeContracts, type RouteContract, type RouteName } from "@lapwing/core";
import cors from "cors";
import express, { type Express, type Request, type RequestHandler } from "express";
import helmet from "helmet";
import ipaddr from "ipaddr.js";
import type { Logger } from "pino";
import { z } from "zod";
import type { ServerContext } from "../context";
import { createErrorHandler } from "./errorHandler";
import { createValidationError, HttpError } from "./HttpError";
import type { RouteHandlers } from "./routeHandlers";

const DEFAULT_MAX_BODY_BYTES = 32_000;

export function createHttpApp(context: ServerContext, handlers: RouteHandlers<typeof routeContracts>): Express {
    const app = express();
    app.set("trust proxy", context.trustedProxies);
    app.set("etag", false);
    app.use(createRequestLogger(context.logger));
    app.use(helmet({ crossOriginResourcePolicy: { policy: context.mediaResourcePolicy } }));
    app.use(cors({ origin: context.corsOrigins, maxAge: 600 }));

    for (const [routeName, contract] of Object.entries<RouteContract>(routeContracts)) {
        // `handlers` is typed per route; this loop needs only their common shape.
        const handle = handlers[routeName as RouteName] as (input: object) => Promise<unknown>;
        app[contract.method](contract.path, createRouteMiddleware(context, contract, handle));
    }

    app.use("/media", express.static(context.mediaDirectory.path, { index: false, redirect: false, maxAge: "1d" }));
    app.use(() => {
        throw new HttpError("no route matches", {
            status: 404,
            code: "not_found",
            userMessage: "We couldn't find that.",
        });
    });
    app.use(createErrorHandler(context.logger));
    return app;
}

/** Logs the route's pattern and never its URL, which can hold a token or coordinates. */
function createRequestLogger(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startTimeMs = performance.now();
        response.on("finish", () => {
            const { route, refusal } = response.locals;
            const durationMs = Math.round(performance.now() - startTimeMs);
            logger.info({ method: request.method, route, status: response.statusCode, durationMs, refusal }, "request");
        });
        next();
    };
}

function createRouteMiddleware(
    { accessTokens, rateLimiter }: ServerContext,
    contract: RouteContract,
    handle: (input: object) => Promise<unknown>,
): RequestHandler {
    const absentSchema = z.unknown().optional();
    const { params = absentSchema, query = absentSchema, body = absentSchema } = contract;
    const inputSchema = z.object({ params, query, body });
    const readJsonBody = promisify(express.json({ limit: contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));

    return async (request, response) => {
        response.locals.route = contract.path;
        response.set("Cache-Control", "no-store");
        const clientAddress = getClientAddress(request);
        const accessToken = request.get("Authorization")?.replace(/^Bearer +/i, "") ?? "";
        const userId = contract.isPublic ? undefined : (await accessTokens.verifyToken(accessToken)).userId;
        await rateLimiter.enforceLimit(
            userId ? "requestsPerAthlete" : "publicRequestsPerClient",
            userId ?? clientAddress,
        );

        if (contract.body) await readJsonBody(request, response);
        const input = inputSchema.safeParse({ params: request.params, query: request.query, body: request.body });
        if (!input.success) throw createValidationError(input.error);

        const output = contract.response.parse(
            await handle({ ...input.data, userId, clientAddress, request, response }),
        );
        if (contract.responseType) response.type(contract.responseType).send(output);
        else response.json(output);
    };
}

/** One IPv6 subscriber holds a whole /64, so limits count the network and not the address. */
function getClientAddress({ ip = "" }: Request): string {
    if (!ipaddr.IPv6.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return String(address.kind() === "ipv4" ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`));
}
