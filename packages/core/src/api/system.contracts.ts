import { z } from "zod";
import { defineContracts } from "./contract";

export const systemContracts = defineContracts({
    getHealth: {
        method: "get",
        path: "/health",
        summary: "Check that the server can reach its database",
        isPublic: true,
        response: z.object({ status: z.literal("ok") }),
    },
    getOpenApiDocument: {
        method: "get",
        path: "/openapi.json",
        summary: "Read this document",
        isPublic: true,
        response: z.unknown(),
        responseType: "application/json",
    },
});
