import { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function getDeviceKey(name: string): string {
    return `device/${name}`;
}

export function getUserKey(userId: string, name: string): string {
    return `user/${userId}/${name}`;
}

/** One key of the storage, holding versioned JSON that matches a schema. */
export type StoredValue<Value> = {
    /** Returns null for a missing or corrupt value. Rejects when the storage itself fails. */
    read(): Promise<Value | null>;
    write(value: Value): Promise<void>;
    remove(): Promise<void>;
};

export function openStoredValue<Value>(
    storage: Omit<KeyValueStorage, "getAllKeys">,
    key: string,
    schema: z.ZodType<Value>,
): StoredValue<Value> {
    return {
        async read() {
            const text = await storage.getItem(key);
            if (text === null) return null;
            try {
                return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
            } catch {
                console.warn(`stored value is corrupt: key=${key}`);
                return null;
            }
        },
        write: (data) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })),
        remove: () => storage.removeItem(key),
    };
}
