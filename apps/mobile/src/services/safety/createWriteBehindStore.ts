import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { runInBackground } from "../runInBackground";
import type { StoreRegistry } from "../storage/StoreRegistry";

export type WriteBehindStore<State> = StoreApi<State> & {
    /** Call it once the device stores have loaded. */
    restoreState(): void;
};

/** Creates a device store that publishes first and writes afterwards, so that SOS works when the storage is full. */
export function createWriteBehindStore<State extends object>(
    stores: StoreRegistry,
    definition: { name: string; schema: z.ZodType<State>; initialState: NoInfer<State> },
): WriteBehindStore<State> {
    const persistedStore = stores.createDeviceStore(definition);
    const store = createStore<State>(() => definition.initialState);
    store.subscribe((state) => {
        if (state !== persistedStore.getState())
            runInBackground(`write store name=${definition.name}`, persistedStore.update(state));
    });
    stores.addEraseHandler(async () => store.setState(definition.initialState, true));
    return { ...store, restoreState: () => store.setState(persistedStore.getState(), true) };
}
