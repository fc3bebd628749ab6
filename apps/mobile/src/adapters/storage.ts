export type SecureStorage = {
    getItem(key: string): Promise<string | null>;
    /** Atomic for one key. */
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
};

export type KeyValueStorage = SecureStorage & { getAllKeys(): Promise<readonly string[]> };
