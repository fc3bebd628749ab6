import AxeBuilder from "@axe-core/playwright";
import type { LatLng, TrackPoint } from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import type { PhoneState } from "@lapwing/dev/shared/FakePhone";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { expect, type Page } from "@playwright/test";

const DEFAULT_TIME_SCALE = 300;
/** Chromium logs every refused or failed request, which tests provoke on purpose. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;
const SCREENSHOT_SIZES = [
    { width: 320, height: 568 },
    { width: 430, height: 932 },
];

/** The app in a browser page, with the fake phone's controls. */
export class PhonePage {
    readonly consoleErrors: string[] = [];

    constructor(
        readonly page: Page,
        private readonly backend: DevBackend,
        private readonly pageUrl: string,
    ) {
        page.on("pageerror", (error) => this.consoleErrors.push(error.stack ?? error.message));
        page.on("console", (message) => {
            if (message.type() === "error" && !NETWORK_LOG.test(message.text()))
                this.consoleErrors.push(message.text());
        });
    }

    /** Launches the app, or force-closes and relaunches it. */
    async launchApp(state?: Partial<PhoneState>) {
        await this.page.goto(this.pageUrl);
        await this.page.waitForFunction(() => window.lapwingDev);
        if (state) await this.setState(state);
    }

    /** Launches the app, signs in, and skips onboarding. Returns an API client for the same account. */
    async signIn(displayName = "Ana", state?: Partial<PhoneState>) {
        await this.launchApp(state);
        await this.page.evaluate(
            (name) => window.lapwingDev.signInTestAthlete(window.lapwingDev.services, name),
            displayName,
        );
        await expect(this.page.getByRole("tab", { name: "Home" })).toBeVisible();
        return signInAthlete(this.backend, displayName);
    }

    setState(state: Partial<PhoneState>) {
        return this.page.evaluate((changes) => window.lapwingDev.phone.store.setState(changes), state);
    }

    /** Moves the shared clock. It does not fire the page's timers. */
    advanceClock(durationMs: number) {
        return this.page.evaluate(
            (timeMs) => window.lapwingDev.advanceClockTo(timeMs),
            this.backend.clock.now() + durationMs,
        );
    }

    playTrack(points: TrackPoint[], timeScale = DEFAULT_TIME_SCALE) {
        return this.page.evaluate(([json, scale]) => window.lapwingDev.playTrack(JSON.parse(json), scale), [
            JSON.stringify(points),
            timeScale,
        ] as const);
    }

    playPath(path: readonly LatLng[], speedMps = 3, timeScale?: number) {
        return this.playTrack(generateTrack({ path, speedMps, startTimeMs: 0 }), timeScale);
    }

    /** Moves due north from the phone's position. */
    async moveNorth(distanceM: number, speedMps = 3, timeScale?: number) {
        const position = await this.page.evaluate(() => window.lapwingDev.phone.store.getState().position);
        await this.playPath(buildStraightPath(distanceM, position ?? undefined), speedMps, timeScale);
    }

    getButton(name: string | RegExp) {
        return this.page.getByRole("button", { name, exact: true });
    }

    /** Finds text on the screen in view. Other tabs and covered screens stay in the page, hidden. */
    getText(text: string | RegExp) {
        return this.page.getByText(text).and(this.page.locator(":visible:not([aria-hidden=true] *)"));
    }

    /** Finds the value of a `StatFigure` by its label. */
    getStat(label: string) {
        return this.page.getByTestId(`stat-${label}`).and(this.page.locator(":visible:not([aria-hidden=true] *)"));
    }

    async readStat(label: string) {
        return parseFloat((await this.getStat(label).innerText()).replaceAll(",", ""));
    }

    /** Taps the button in the topmost dialog or, without one, on the screen. */
    tapButton(name: string | RegExp) {
        return this.getButton(name).last().click();
    }

    tapChip(name: string | RegExp) {
        return this.page.getByRole("radio", { name, exact: true }).click();
    }

    fillField(label: string, text: string) {
        return this.page.getByRole("textbox", { name: label, exact: true }).fill(text);
    }

    openTab(name: "Home" | "History" | "Race" | "Community" | "Profile") {
        return this.page.getByRole("tab", { name }).click();
    }

    /** Starts from Home. */
    async startRecording(type: "run" | "ride" = "run") {
        await this.tapButton("Start");
        await this.tapChip(type === "run" ? "Run" : "Ride");
        await this.tapButton(`Start ${type}`);
        await expect(this.getButton("Pause")).toBeVisible();
    }

    /** Ends on the summary. */
    async finishRecording() {
        await this.tapButton("Finish");
        await this.tapButton("Save activity");
        await expect(this.getStat("Max speed")).toBeVisible();
    }

    /** Fails on a serious axe violation. With `SCREENSHOTS=1` it also saves the screen at two sizes, light and dark. */
    async checkScreen(name: string, rootSelector = ".phone") {
        const { page } = this;
        await this.expectAccessible(name, rootSelector);
        if (!process.env.SCREENSHOTS) return;
        const originalSize = page.viewportSize()!;
        for (const colorScheme of ["dark", "light"] as const) {
            await page.emulateMedia({ colorScheme });
            for (const size of SCREENSHOT_SIZES) {
                await page.setViewportSize(size);
                await page.waitForTimeout(300);
                await page.screenshot({
                    path: `screenshots/${name}.${size.width}.${colorScheme}.png`,
                    style: rootSelector === ".phone" ? ".panel-toggle { display: none }" : undefined,
                });
            }
        }
        await page.setViewportSize(originalSize);
    }

    private async expectAccessible(name: string, rootSelector: string) {
        const { violations } = await new AxeBuilder({ page: this.page })
            .include(rootSelector)
            .setLegacyMode()
            .options({ resultTypes: ["violations"] })
            .analyze();
        const seriousViolations = violations
            .filter(({ impact }) => impact === "serious" || impact === "critical")
            .flatMap(({ id, nodes }) =>
                nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
            );
        expect.soft(seriousViolations, `axe violations on screen=${name}`).toEqual([]);
    }
}
