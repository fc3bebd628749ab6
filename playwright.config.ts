import { defineConfig } from "@playwright/test";
import which from "which";

const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync("chromium-browser", { nothrow: true }) ?? which.sync("chromium");

export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    forbidOnly: true,
    retries: 0,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    use: {
        viewport: { width: 390, height: 844 },
        timezoneId: "Europe/Berlin",
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath,
            args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
        },
    },
});
