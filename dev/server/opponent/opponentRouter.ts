import { Router } from "express";
import { opponentCommandSchema } from "../../shared/opponent";
import type { DevBackend } from "../startDevBackend";
import { ScriptedOpponent } from "./ScriptedOpponent";

/** Responds with the reason why a command failed, or with null. */
export function createOpponentRouter(backend: DevBackend): Router {
    const opponent = new ScriptedOpponent(backend);
    return Router().post("/", async (request, response) => {
        response.json(await opponent.runCommand(opponentCommandSchema.parse(request.body)).then(() => null, String));
    });
}
