import { routeContracts, type RouteInput, type RouteName, type RouteOutput } from "@lapwing/core";
import type { SessionService } from "../session.service";
import { getRefusal } from "./ApiError";
import type { RequestOptions, SendRequest } from "./httpTransport";

export type ApiClient = {
    baseUrl: string;
    /** Calls a route as the user who is signed in at the time of the call. @throws ApiError. */
    call<Name extends RouteName>(
        name: Name,
        input: RouteInput<Name>,
        options?: RequestOptions,
    ): Promise<RouteOutput<Name>>;
    getMediaUrl(mediaKey: string): string;
};

export function createApiClient(baseUrl: string, sendRequest: SendRequest, session: SessionService): ApiClient {
    return {
        baseUrl,
        getMediaUrl: (mediaKey) => `${baseUrl}/media/${mediaKey.split("/").map(encodeURIComponent).join("/")}`,
        async call(name, input, options) {
            if ("isPublic" in routeContracts[name]) return sendRequest(name, input, options);
            const userId = session.getUserId();
            const sendWithToken = (accessToken: string): Promise<RouteOutput<typeof name>> => {
                if (session.getUserId() !== userId) throw new Error(`user changed during routeName=${name}`);
                return sendRequest(name, input, { ...options, accessToken });
            };
            const accessToken = await session.getAccessToken();
            try {
                return await sendWithToken(accessToken);
            } catch (error) {
                if (getRefusal(error)?.status !== 401) throw error;
                // A wrong phone clock hides a token's expiry, so only a refused refresh ends the session.
                return sendWithToken(await session.refreshAccessToken());
            }
        },
    };
}
