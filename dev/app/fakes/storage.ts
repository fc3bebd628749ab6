import type { KeyValueStorage } from "@lapwing/mobile/src/adapters/storage";
import { createStore, del, get, keys, set } from "idb-keyval";

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
    const store = createStore(databaseName, "values");
    return {
        getItem: async (key) => (await get<string>(key, store)) ?? null,
        setItem: (key, value) => set(key, value, store),
        removeItem: (key) => del(key, store),
        getAllKeys: () => keys<string>(store),
    };
}
