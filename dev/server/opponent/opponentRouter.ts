// TODO: implement.
import { Router } from "express";
import type { DevBackend } from "../startDevBackend";

export function createOpponentRouter(_backend: DevBackend): Router {
    return Router();
}
