import type { systemContracts } from "@lapwing/core";
import { sql } from "kysely";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { buildOpenApiDocument } from "./openApi";

export function createSystemRoutes({ database, publicBaseUrl }: ServerContext): RouteHandlers<typeof systemContracts> {
    let openApiDocument: string | undefined;
    return {
        async getHealth() {
            await sql`SELECT 1`.execute(database);
            return { status: "ok" };
        },
        getOpenApiDocument: async () => (openApiDocument ??= JSON.stringify(buildOpenApiDocument(publicBaseUrl))),
    };
}
