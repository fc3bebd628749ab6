import { Mutex } from "async-mutex";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../../adapters/storage";
import { openMirroredValue } from "./mirroredValue";
import { getDeviceKey, getUserKey, type StoredValue } from "./storedValue";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

export type PersistedStore<State> = ReadonlyStore<State> & {
    /** Writes the merged state, then publishes it. When the write fails, it rejects and nothing changes. */
    update(changes: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
};

type StoreDefinition<State> = { name: string; schema: z.ZodType<State>; initialState: NoInfer<State> };

/** Creates zustand stores that persist per device or per user. Create each before the services start. */
export class StoreRegistry {
    private readonly deviceLoaders: (() => Promise<void>)[] = [];
    private readonly userLoaders: ((userId: string | null) => Promise<void>)[] = [];
    private readonly deviceResetters: (() => Promise<void>)[] = [];
    private readonly eraseHandlers: (() => Promise<void>)[] = [];

    constructor(private readonly storage: KeyValueStorage) {}

    createDeviceStore<State extends object>(definition: StoreDefinition<State>): PersistedStore<State> {
        const { store, loadKey } = this.createPersistedStore(definition);
        this.deviceLoaders.push(() => loadKey(getDeviceKey(definition.name)));
        this.deviceResetters.push(() => store.update(definition.initialState));
        return store;
    }

    /** The store holds the signed-in user's state, and its initial state while nobody is signed in. */
    createUserStore<State extends object>(definition: StoreDefinition<State>): PersistedStore<State> {
        const { store, loadKey } = this.createPersistedStore(definition);
        this.userLoaders.push((userId) => loadKey(userId && getUserKey(userId, definition.name)));
        return store;
    }

    async loadDeviceStores(): Promise<void> {
        await Promise.all(this.deviceLoaders.map((loadStore) => loadStore()));
    }

    async loadUserStores(userId: string | null): Promise<void> {
        await Promise.all(this.userLoaders.map((loadStore) => loadStore(userId)));
    }

    /** `handleErase` runs after an account's deletion and before the stores reset, to undo what lives outside them. */
    addEraseHandler(handleErase: () => Promise<void>): void {
        this.eraseHandlers.push(handleErase);
    }

    /** Removes every key of `userId` and resets every device store. Call it while nobody is signed in. */
    async eraseUserData(userId: string): Promise<void> {
        await this.loadUserStores(null);
        await Promise.allSettled(this.eraseHandlers.map((handleErase) => handleErase()));
        for (const key of await this.storage.getAllKeys()) {
            if (key.startsWith(getUserKey(userId, ""))) await this.storage.removeItem(key);
        }
        for (const resetStore of this.deviceResetters) await resetStore();
    }

    private createPersistedStore<State extends object>({
        name,
        schema,
        initialState,
    }: StoreDefinition<State>): {
        store: PersistedStore<State>;
        loadKey(key: string | null): Promise<void>;
    } {
        const { setState, ...readonlyStore } = createStore<State>(() => initialState);
        const mutex = new Mutex();
        let storedValue: StoredValue<State> | null = null;
        return {
            loadKey: (key) =>
                mutex.runExclusive(async () => {
                    const nextValue = key ? openMirroredValue(this.storage, key, schema) : null;
                    const state = (await nextValue?.read()) ?? initialState;
                    storedValue = nextValue;
                    setState(state, true);
                }),
            store: {
                ...readonlyStore,
                update: (changes) =>
                    mutex.runExclusive(async () => {
                        if (!storedValue) throw new Error(`store name=${name} is not loaded`);
                        const state = readonlyStore.getState();
                        const nextState = { ...state, ...(typeof changes === "function" ? changes(state) : changes) };
                        await storedValue.write(nextState);
                        setState(nextState, true);
                    }),
            },
        };
    }
}
