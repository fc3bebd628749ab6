import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["{packages/core,apps/server,dev,apps/mobile/src/services}/**/*.test.ts"],
        globalSetup: ["dev/test/globalSetup.ts"],
        setupFiles: ["dev/test/seedPropertyTests.ts"],
        expect: { poll: { timeout: 30_000 } },
        silent: "passed-only",
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
