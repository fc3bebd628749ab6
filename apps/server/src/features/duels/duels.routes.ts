import type { duelsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { buildPage, parseCursor, timeCursorSchema } from "../../http/pagination";
import type { RouteHandlers } from "../../http/routeHandlers";
import { listPastDuels } from "./duels.repository";
import { buildDuelViews, getDuelView } from "./duelViews";

export function createDuelsRoutes(context: ServerContext): RouteHandlers<typeof duelsContracts> {
    return {
        async listPastDuels({ userId, query }) {
            const duels = await listPastDuels(context.database, userId, parseCursor(query.cursor, timeCursorSchema));
            const { items, nextCursor } = buildPage(duels, ({ createdAtMs, id }) => [createdAtMs, id]);
            return { items: await buildDuelViews(context, userId, items), nextCursor };
        },
        getDuel: ({ userId, params }) => getDuelView(context, userId, params.id),
    };
}
