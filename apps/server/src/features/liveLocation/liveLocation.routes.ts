import { buildLiveLinkText, buildRequestPath, liveLocationContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/HttpError";
import type { RouteHandlers } from "../../http/routeHandlers";
import {
    extractToken,
    findActiveShare,
    insertShare,
    listPositions,
    savePosition,
    type LiveShare,
} from "./liveShares.repository";
import { textContacts } from "./liveTexts.service";
import { PAGE_HEADERS } from "./page/document";
import { renderEndedPage, renderLivePage } from "./page/livePage";

export function createLiveLocationRoutes(context: ServerContext): RouteHandlers<typeof liveLocationContracts> {
    const { database, clock, publicBaseUrl, rateLimiter } = context;

    const buildShareUrl = ({ token }: LiveShare): string =>
        publicBaseUrl + buildRequestPath(liveLocationContracts.getLivePage, { params: { token } });

    async function requireShare(id: string, userId: string): Promise<LiveShare> {
        const share = await findActiveShare(database, { "liveShares.id": id, userId }, clock.now());
        if (!share) throw createNotFoundError("live location", id);
        return share;
    }

    return {
        async startLiveShare({ userId, body: { id, stopKey, position } }) {
            await rateLimiter.enforceLimit("liveSharesPerAthlete", userId);
            const nowMs = clock.now();
            await insertShare(database, { id, userId, stopKey }, nowMs);
            const share = await requireShare(id, userId);
            if (position) await savePosition(database, share, position, nowMs);
            return { url: buildShareUrl(share), remainingMs: share.expiresAt.getTime() - nowMs };
        },
        async endLiveShare({ body }) {
            await database.deleteFrom("liveShares").where("stopKey", "=", body.stopKey).execute();
            return {};
        },
        async addLivePosition({ userId, params, body }) {
            const nowMs = clock.now();
            await savePosition(database, await requireShare(params.id, userId), body, nowMs);
            return {};
        },
        async textLiveLink({ userId, params, body }) {
            const share = await requireShare(params.id, userId);
            const text = buildLiveLinkText(share.displayName, buildShareUrl(share));
            return { sentPhones: await textContacts(context, share, body.phones, text) };
        },
        async getLivePage({ params, response }) {
            response.set(PAGE_HEADERS);
            const token = extractToken(params.token);
            const share = token && (await findActiveShare(database, { token }, clock.now()));
            if (share) return renderLivePage(share, await listPositions(database, share.id), clock.now());
            response.status(404);
            return renderEndedPage();
        },
    };
}
