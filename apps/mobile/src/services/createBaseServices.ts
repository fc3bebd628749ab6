import type { PlatformAdapters } from "../adapters/PlatformAdapters";
import { createApiClient, type ApiClient } from "./api/apiClient";
import { createHttpTransport } from "./api/httpTransport";
import { ConnectionService } from "./connection.service";
import { LocationService } from "./location.service";
import { createPreferences, type Preferences } from "./preferences.service";
import { SessionService } from "./session.service";
import { StoreRegistry } from "./storage/StoreRegistry";

/** What every feature's service is built on. */
export type BaseServices = {
    adapters: PlatformAdapters;
    stores: StoreRegistry;
    session: SessionService;
    api: ApiClient;
    connection: ConnectionService;
    location: LocationService;
    preferences: Preferences;
};

export function createBaseServices(adapters: PlatformAdapters, apiUrl: string): BaseServices {
    const baseUrl = apiUrl.replace(/\/+$/, "");
    const sendRequest = createHttpTransport(baseUrl);
    const stores = new StoreRegistry(adapters.storage);
    const session = new SessionService(adapters, stores, sendRequest);
    return {
        adapters,
        stores,
        session,
        api: createApiClient(baseUrl, sendRequest, session),
        connection: new ConnectionService(adapters, session),
        location: new LocationService(adapters),
        preferences: createPreferences(stores),
    };
}
