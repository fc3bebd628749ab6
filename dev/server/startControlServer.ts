import { Server } from "node:http";
import cors from "cors";
import express from "express";
import { sql } from "kysely";
import { z } from "zod";
import { closeHttpServer, listenOnPort } from "./listen";
import { createOpponentRouter } from "./opponent/opponentRouter";
import type { DevBackend } from "./startDevBackend";

type Options = {
    port?: number;
    /** An exported dev page to serve at `/`. */
    pageDirectory?: string;
};

async function listPlayableRoutes({ database }: DevBackend, userId: string): Promise<unknown[]> {
    const { rows } = await sql`
        (SELECT 'Challenge: ' || title AS title, route_polyline AS polyline FROM challenges
            WHERE user_id::text = ${userId} ORDER BY expires_at DESC, sort_index LIMIT 5)
        UNION ALL (SELECT 'Segment: ' || name, polyline FROM segments ORDER BY name LIMIT 20)
        UNION ALL (SELECT 'Event: ' || title, route_polyline FROM events ORDER BY starts_at DESC LIMIT 20)
    `.execute(database);
    return rows;
}

/** Serves what the dev panel needs from the backend. It exposes sign-in codes, so it listens only on loopback. */
export async function startControlServer(
    backend: DevBackend,
    { port, pageDirectory }: Options,
): Promise<{ url: string; close(): Promise<void> }> {
    const { apiUrl, clock, mailer, smsSender, stripe, context } = backend;
    const control = express.Router();
    control.get("/config", (_request, response) => response.json({ apiUrl, offsetMs: clock.offsetMs }));
    control.get("/mail", (_request, response) => response.json(mailer.messages));
    control.get("/mail/code/:email", (request, response) => response.json(mailer.getSignInCode(request.params.email)));
    control.get("/sms", (_request, response) => response.json(smsSender.messages));
    control.get("/clock", (_request, response) => {
        const sendOffset = (): void => void response.write(`data: ${clock.offsetMs}\n\n`);
        response.type("text/event-stream").on("close", clock.subscribe(sendOffset));
        sendOffset();
    });
    control.post("/clock", (request, response) => {
        const { offsetMs } = z.object({ offsetMs: z.number() }).parse(request.body);
        if (offsetMs > clock.offsetMs) clock.setOffset(offsetMs);
        response.json(clock.offsetMs);
    });
    control.get("/routes", async (request, response) =>
        response.json(await listPlayableRoutes(backend, String(request.query.userId))),
    );
    control.use("/stripe", stripe.controlRouter);
    control.use("/opponent", createOpponentRouter(backend));

    const app = express().use("/control", cors({ origin: context.corsOrigins }), express.json(), control);
    if (pageDirectory) app.use(express.static(pageDirectory));
    const httpServer = new Server(app);
    return { url: await listenOnPort(httpServer, port), close: () => closeHttpServer(httpServer) };
}
