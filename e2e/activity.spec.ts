import { readFile } from "node:fs/promises";
import { DAY_MS } from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import type { PhonePage } from "./support/PhonePage";

/** Signs in on a new phone, to an account that has a run and a ride. */
async function openHistory(phone: PhonePage, backend: DevBackend) {
    const ana = await signInAthlete(backend, "Ana");
    await uploadActivity(ana, { ...DEMO_ROUTES.oldTown, startTimeMs: backend.clock.now() - DAY_MS });
    await uploadActivity(ana, { ...DEMO_ROUTES.ringRoad, speedMps: 7, startTimeMs: backend.clock.now() - 40 * DAY_MS });
    await phone.signIn();
    await phone.openTab("History");
    await expect(phone.getButton(/ km/)).toHaveText([/run/, /ride/]);
    return ana;
}

async function saveSharedFile({ page }: PhonePage) {
    const download = page.waitForEvent("download");
    await page.getByRole("dialog", { name: "Share sheet" }).getByRole("link").click();
    const content = await readFile(await (await download).path());
    await page.getByRole("button", { name: "Done" }).click();
    return content;
}

test("AC-05 the summary shows every statistic, and Replay animates the route", async ({ phone, page }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.playPath(DEMO_ROUTES.park.path);
    await phone.finishRecording();
    for (const [label, expected] of Object.entries({
        Distance: /^4\.7\d km$/,
        "Moving time": /^26:\d\d$/,
        "Elapsed time": /^2\d:\d\d$/,
        Pace: /^5:3\d \/km$/,
        "Avg speed": /^10\.\d km\/h$/,
        "Max speed": /^1[01]\.\d km\/h$/,
        "Elevation gain": /^[78]\d m$/,
        "Sharpest turn": /^(89|90)°$/,
        Cadence: /^16\d spm$/,
    })) {
        await expect(phone.getStat(label)).toHaveText(expected);
    }
    await expect(page.getByTestId(/map-marker-turn/)).toHaveCount(5);
    await phone.checkScreen("activity");
    await expect(page.getByRole("img", { name: /^Elevation chart, between \d+ m and \d+ m$/ })).toBeVisible();
    await expect(page.getByTestId("split")).toHaveText([/^15:/, /^25:3/, /^35:3/, /^45:3/, /^0\.7\d5:/]);
    await page.getByTestId("split").last().scrollIntoViewIfNeeded();
    await phone.checkScreen("activity-splits");

    await phone.tapButton("Replay");
    const marker = page.getByTestId("map-marker-replay");
    const initialBox = await marker.boundingBox();
    await expect.poll(() => marker.boundingBox()).not.toEqual(initialBox);
    await page.getByRole("slider", { name: "Position in the replay" }).click();
    await expect(phone.getButton("Play")).toBeVisible();
    expect(await phone.readStat("Distance")).toBeCloseTo(2.4, 0);
    await phone.checkScreen("replay");
    await phone.tapButton("Playback speed 1×");
    await phone.tapButton("Play");
    await expect.poll(() => phone.readStat("Distance")).toBeGreaterThan(2.7);
});

test("AC-09 the share card shows route, distance and type, and reaches the share sheet", async ({
    phone,
    page,
    backend,
}) => {
    await openHistory(phone, backend);
    await phone.tapButton(/run.* km/);
    const distance = await phone.getStat("Distance").innerText();
    await phone.tapButton("Share");
    await expect(page.getByTestId("share-card")).toContainText(new RegExp(`Lapwing.*Run${distance}`));
    await phone.checkScreen("share");

    const hideEnds = page.getByRole("switch", { name: "Hide start and finish" });
    const closedLoop = /^M([\d. ]+)L.*L\1$/;
    await expect(page.getByTestId("share-route")).not.toHaveAttribute("d", closedLoop);
    await hideEnds.uncheck();
    await expect(page.getByTestId("share-route")).toHaveAttribute("d", closedLoop);

    await phone.tapButton("Share image");
    const pixels = await sharp(await saveSharedFile(phone))
        .removeAlpha()
        .raw()
        .toBuffer();
    const routeStroke = Buffer.from("FB923C".repeat(50), "hex");
    expect(pixels.includes(routeStroke)).toBe(true);

    await phone.tapButton(/^Export GPX/);
    const pointCount = await page.evaluate(
        (gpx) => new DOMParser().parseFromString(gpx, "text/xml").querySelectorAll("gpx trkseg > trkpt").length,
        String(await saveSharedFile(phone)),
    );
    expect(pointCount).toBeGreaterThan(2500);
});

test("History filters by type, and deletes by swipe or from the detail", async ({ phone, page, backend }) => {
    await openHistory(phone, backend);
    await phone.checkScreen("history");
    await phone.tapChip("Rides");
    await expect(phone.getButton(/ km/)).toHaveText([/ride/]);

    const { x, y, width } = (await phone.getButton(/ km/).boundingBox())!;
    await page.mouse.move(x + width - 30, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + width - 180, y + 30, { steps: 10 });
    await page.mouse.up();
    await expect(phone.getText(/^Delete this .* km ride\?$/)).toBeVisible();
    await phone.checkScreen("history-delete");
    await phone.tapButton("Delete");
    await expect(phone.getText("No rides yet")).toBeVisible();

    await phone.tapChip("All");
    await phone.tapButton(/run.* km/);
    await phone.tapButton("Delete activity");
    await phone.tapButton("Delete");
    await expect(phone.getText("No activities yet")).toBeVisible();
    await expect.poll(() => backend.database.selectFrom("activities").select("id").execute()).toEqual([]);
});

test("recording, History and detail work offline from a cold start", async ({ phone }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.launchApp();
    await phone.startRecording();
    await phone.moveNorth(600);
    await phone.finishRecording();

    await phone.launchApp();
    await phone.openTab("History");
    await expect(phone.getText("Not uploaded yet")).toBeVisible();
    await phone.tapButton(/run.*0\.60 km/);
    await expect(phone.getStat("Distance")).toHaveText("0.60 km");
    await phone.tapButton("Back");
    await phone.setState({ isOnline: true });
    await expect(phone.getButton(/run.*0\.60 km/)).not.toContainText("Not uploaded yet");
});

test("a full phone and a refused upload are explained, and neither loses the activity", async ({ phone, page }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.setState({ isStorageFull: true });
    await phone.moveNorth(600);
    await expect(phone.getText("Your phone isn't saving this activity")).toBeVisible();
    await phone.checkScreen("recording-storage-full");

    const error = { code: "invalid_times", message: "Check your phone's date and time." };
    await page.route("**/activities", (route) => route.fulfill({ status: 422, json: { error } }));
    await phone.setState({ isStorageFull: false });
    await phone.finishRecording();
    await expect(phone.getStat("Distance")).toHaveText("0.60 km");
    await expect(phone.getText(error.message)).toBeVisible();
    await phone.checkScreen("activity-rejected");
    await page.unrouteAll();
    const response = page.waitForResponse(
        (candidate) => candidate.url().endsWith("/activities") && candidate.status() === 200,
    );
    await phone.tapButton("Upload again");
    await response;
    await expect(phone.getText(error.message)).toBeHidden();
});
