import { HOUR_MS, SECOND_MS } from "@lapwing/core";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { expect, test } from "./support/fixtures";

test("AC-02 a run keeps recording while the screen is locked, and reaches the server", async ({ phone, backend }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.setState({ isScreenLocked: true });
    await phone.moveNorth(500, 1.4);
    await phone.setState({ isScreenLocked: false });
    await expect.poll(() => phone.readStat("Distance")).toBeCloseTo(0.5, 1);

    await phone.finishRecording();
    await expect(phone.getStat("Distance")).toHaveText("0.50 km");
    await phone.tapButton("Back");
    await phone.openTab("History");
    await expect(phone.getButton(/run.*0\.50 km/)).toBeVisible();
    await expect
        .poll(() => backend.database.selectFrom("activities").select("stats").execute())
        .toMatchObject([{ stats: { distanceM: expect.closeTo(500, -1) } }]);
});

test("AC-03 Home shows the live activity and opens it", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording("ride");
    await phone.playPath(DEMO_ROUTES.park.path.slice(0, 3), 7);
    await phone.checkScreen("recording-live");
    await phone.tapButton("Back");

    const liveCard = phone.getButton(/Ride in progress/);
    await expect(liveCard).toContainText("1.08 km");
    await phone.moveNorth(420, 7);
    await expect(liveCard).toContainText("1.50 km");
    await expect(phone.getStat("Time")).toHaveText(/^[3-9]:\d\d$/);
    expect(await phone.readStat("Avg speed")).toBeCloseTo(24, -1);
    await phone.checkScreen("home-live");
    await liveCard.click();
    await expect(phone.getButton("Finish")).toBeVisible();
});

test("AC-04 a force-closed ride is offered back and saved", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording("ride");
    await phone.moveNorth(2040, 7);
    await phone.launchApp();
    await expect(phone.getText("You have an unfinished ride")).toBeVisible();
    await phone.checkScreen("resume-prompt");
    await phone.tapButton("Save now");
    await phone.tapButton("Back");
    await phone.openTab("History");
    await expect(phone.getButton(/ride.*2\.0\d km/)).toBeVisible();
});

test("Continue resumes a closed recording without counting the time or distance in between", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.moveNorth(600);
    await phone.launchApp();
    await phone.moveNorth(900);
    await phone.advanceClock(HOUR_MS);
    await phone.tapButton("Continue");
    await expect(phone.getButton("Pause")).toBeVisible();
    await phone.moveNorth(400);
    await expect.poll(() => phone.readStat("Distance")).toBeCloseTo(1, 1);
    await expect(phone.getStat("Time")).toHaveText(/^[5-9]:\d\d$/);
});

test("movement during a pause is not counted, and a stop pauses by itself", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.moveNorth(300);
    await phone.tapButton("Pause");
    await expect(phone.getText(/^Paused$/)).toBeVisible();
    await phone.moveNorth(500);
    await phone.tapButton("Resume");
    await expect(phone.getButton("Pause")).toBeVisible();
    await phone.moveNorth(300);
    await phone.moveNorth(1, 0.02);
    await expect(phone.getText("Auto-paused")).toBeVisible();
    await expect(phone.getStat("Distance")).toHaveText("0.60 km");
});

test("lost GPS is shown, and an activity under 50 m can only be discarded", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.moveNorth(30);
    await expect(phone.getText("GPS good")).toBeVisible();
    await phone.setState({ position: null });
    await phone.advanceClock(20 * SECOND_MS);
    await expect(phone.getText("GPS lost")).toBeVisible();
    await phone.tapButton("Finish");
    await expect(phone.getText("Too short to save")).toBeVisible();
    await phone.tapButton("Discard");
    await phone.openTab("History");
    await expect(phone.getText("No activities yet")).toBeVisible();
});

test("denied or approximate location blocks recording, and foreground-only permission warns", async ({
    phone,
    page,
}) => {
    await phone.signIn("Ana", { locationLevel: "denied" });
    await phone.tapButton("Start");
    await expect(phone.getText("Location is off for Lapwing")).toBeVisible();
    await phone.checkScreen("recording-blocked");

    await phone.tapButton("Open settings");
    await page.getByLabel("Location permission").selectOption("foreground");
    await page.getByLabel("Precise location").uncheck();
    await phone.tapButton("Return to Lapwing");
    await expect(phone.getText("Precise location is off")).toBeVisible();

    await phone.tapButton("Open settings");
    await page.getByLabel("Precise location").check();
    await phone.tapButton("Return to Lapwing");
    await expect(phone.getText("Recording stops when your screen locks")).toBeVisible();
    await expect(phone.getButton("Start run")).toBeVisible();
    await phone.checkScreen("recording-ready");
});
