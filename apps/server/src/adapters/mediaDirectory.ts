import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";

/** Files served at `/media/<key>`. A key is a relative path that the server or the operator chose, never a client. */
export type MediaDirectory = {
    path: string;
    writeFile(key: string, content: Uint8Array): Promise<void>;
    /** Removes a file or a directory. A missing one is not an error. */
    removePath(key: string): Promise<void>;
};

export function createMediaDirectory(directory: string): MediaDirectory {
    const path = resolve(directory);
    return {
        path,
        async writeFile(key, content) {
            await mkdir(dirname(join(path, key)), { recursive: true });
            await writeFile(join(path, key), content);
        },
        removePath: (key) => rm(join(path, key), { recursive: true, force: true }),
    };
}
