import { join } from "node:path";
import which from "which";

/** Where `npm run export` writes the dev page. */
export const PAGE_DIRECTORY = join(import.meta.dirname, "../dist");

export const CHROMIUM_OPTIONS = {
    executablePath:
        process.env.CHROMIUM_PATH ?? which.sync("chromium-browser", { nothrow: true }) ?? which.sync("chromium"),
    args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
};
