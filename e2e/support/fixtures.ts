import { PAGE_DIRECTORY } from "@lapwing/dev/server/browser";
import { startControlServer } from "@lapwing/dev/server/startControlServer";
import { startDevBackend, type DevBackend } from "@lapwing/dev/server/startDevBackend";
import { test as baseTest, expect } from "@playwright/test";
import { PhonePage } from "./PhonePage";

type Fixtures = { backend: DevBackend; pageUrl: string; phone: PhonePage; secondPhone: PhonePage };

/** Each test has its own server, clock and empty database, and fails on a console error. */
export const test = baseTest.extend<Fixtures>({
    async backend({ browserName: _browserName }, provide) {
        const backend = await startDevBackend();
        await provide(backend);
        await backend.close();
    },
    async pageUrl({ backend }, provide) {
        const controlServer = await startControlServer(backend, { pageDirectory: PAGE_DIRECTORY });
        await provide(controlServer.url);
        await controlServer.close();
    },
    async phone({ page, backend, pageUrl }, provide) {
        const phone = new PhonePage(page, backend, pageUrl);
        await provide(phone);
        expect(phone.consoleErrors).toEqual([]);
    },
    async secondPhone({ browser, backend, pageUrl }, provide) {
        const browserContext = await browser.newContext();
        const phone = new PhonePage(await browserContext.newPage(), backend, pageUrl);
        await provide(phone);
        await browserContext.close();
        expect(phone.consoleErrors).toEqual([]);
    },
});

export { expect };
