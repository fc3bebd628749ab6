import { CHROMIUM_OPTIONS } from "@lapwing/dev/server/browser";
import { defineConfig } from "@playwright/test";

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
        launchOptions: CHROMIUM_OPTIONS,
    },
});
