import type { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { openStoredValue, type StoredValue } from "./storedValue";

/** A stored value with a copy under a second key, which is read when the first is corrupt or missing. */
export function openMirroredValue<Value>(
    storage: KeyValueStorage,
    key: string,
    schema: z.ZodType<Value>,
): StoredValue<Value> {
    const primary = openStoredValue(storage, key, schema);
    const mirror = openStoredValue(storage, `${key}.mirror`, schema);
    return {
        read: async () => (await primary.read()) ?? mirror.read(),
        async write(value) {
            await primary.write(value);
            // The value has changed by now, so the write must not be reported as failed.
            await mirror.write(value).catch(() => console.warn(`mirror is outdated: key=${key}`));
        },
        async remove() {
            await mirror.remove();
            await primary.remove();
        },
    };
}
