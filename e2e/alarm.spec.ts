import { getNextOccurrenceMs, MINUTE_MS, SNOOZE_DURATION_MS, TASK_PROGRESS_TIMEOUT_MS } from "@lapwing/core";
import { expect, test } from "./support/fixtures";
import type { PhonePage } from "./support/PhonePage";

// A fixed time of day, so that no alarm falls due before a test skips to it.
test.beforeEach(({ backend }) => {
    backend.clock.setTime(getNextOccurrenceMs({ time: "22:00", days: [1] }, backend.clock.now(), "Europe/Berlin"));
});

async function openEditor(phone: PhonePage) {
    await phone.openTab("Profile");
    await phone.tapButton(/^Alarms/);
    await phone.tapButton("Add alarm");
}

async function runInDevPanel(phone: PhonePage, runAction: () => Promise<unknown>) {
    await phone.tapButton("Dev");
    await runAction();
    await phone.tapButton("Dev");
}

const getRingingScreen = ({ page }: PhonePage) => page.getByRole("dialog", { name: "Alarm" });

const expectDeviceState = (phone: PhonePage, text: string) =>
    runInDevPanel(phone, () => expect(phone.page.getByRole("region", { name: "Alarm" })).toContainText(text));

async function saveAndRing(phone: PhonePage) {
    await phone.tapButton("Save alarm");
    await expect(phone.page.getByRole("switch")).toBeChecked();
    await runInDevPanel(phone, () => phone.tapButton("Skip to the next alarm"));
    await expect(getRingingScreen(phone)).toBeVisible();
}

async function takePhoto(phone: PhonePage, label: string) {
    await runInDevPanel(phone, () => phone.page.getByLabel("Camera view").selectOption({ label }));
    await phone.tapButton("Take photo");
}

test("AC-11 the alarm rings until 200 steps are counted, offline and across a relaunch", async ({ phone, page }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await openEditor(phone);
    await saveAndRing(phone);
    await expect(phone.getText("Walk 200 steps")).toBeVisible();
    await expect(phone.getButton("Back")).toBeHidden();
    await phone.setState({ stepCount: 120 });
    await expect(phone.getStat("Steps")).toHaveText("120 of 200");
    await phone.checkScreen("alarm-steps");

    await phone.launchApp();
    await expect(phone.getStat("Steps")).toHaveText("120 of 200");
    await phone.setState({ stepCount: 199 });
    await expect(phone.getStat("Steps")).toHaveText("199 of 200");
    await expectDeviceState(phone, "Sound on, keep-awake on");
    await phone.setState({ stepCount: 200 });
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expectDeviceState(phone, "Sound off, keep-awake off, 0 notifications");
});

test("the distance task records a normal activity", async ({ phone }) => {
    await phone.signIn();
    await openEditor(phone);
    await phone.tapChip("Distance");
    await saveAndRing(phone);
    await phone.tapButton("Start recording");
    await expect(phone.getText("GPS good")).toBeVisible();
    await phone.moveNorth(900);
    await expect(phone.getStat("Distance")).toHaveText("0.90 of 1 km");
    await phone.checkScreen("alarm-distance");
    await phone.moveNorth(150);
    await expect(getRingingScreen(phone)).toBeHidden();
    await phone.finishRecording();
    expect(await phone.readStat("Distance")).toBeCloseTo(1.05, 1);
});

test("the photo task refuses a covered lens and another scene", async ({ phone }) => {
    await phone.signIn();
    await openEditor(phone);
    await phone.tapChip("Photo");
    await phone.tapButton("Save alarm");
    await expect(phone.getText("Photograph your spot before you save")).toBeVisible();
    await phone.tapButton("Photograph your spot");
    await takePhoto(phone, "Covered lens");
    await expect(phone.getText("Too dark or too plain")).toBeVisible();
    await phone.checkScreen("alarm-scene");
    await takePhoto(phone, "Living room");
    await expect(phone.getButton("Retake photo")).toBeVisible();
    await phone.checkScreen("alarm-editor-photo");
    await saveAndRing(phone);

    await takePhoto(phone, "Covered lens");
    await expect(phone.getText("Too dark or too plain")).toBeVisible();
    await takePhoto(phone, "Bedroom");
    await expect(phone.getText("That's not your spot")).toBeVisible();
    await phone.checkScreen("alarm-photo");
    await takePhoto(phone, "Living room, dim and shifted");
    await expect(getRingingScreen(phone)).toBeHidden();
});

test("an alarm can be snoozed once", async ({ phone }) => {
    await phone.signIn("Ana", { regionCode: "US" });
    await openEditor(phone);
    await saveAndRing(phone);
    await phone.tapButton("Snooze 5 min");
    await expect(phone.getText(/^Snoozed for/)).toBeVisible();
    await expectDeviceState(phone, "Sound off");
    await phone.checkScreen("alarm-snoozed");
    await phone.advanceClock(SNOOZE_DURATION_MS);
    await expectDeviceState(phone, "Sound on");
    await expect(phone.getButton("No snoozes left")).toBeDisabled();
});

test("SOS opens over a ringing alarm and silences it", async ({ phone }) => {
    await phone.signIn();
    await openEditor(phone);
    await saveAndRing(phone);
    await phone.tapButton(/SOS/);
    await phone
        .getButton(/^Call 112/)
        .first()
        .click({ trial: true });
    await expectDeviceState(phone, "Sound off, keep-awake on, 0 notifications");
    await phone.tapButton("Close");
    await expectDeviceState(phone, "Sound on");
});

test("another task is offered without a sensor or without progress, and dismissal once none is left", async ({
    phone,
}) => {
    await phone.signIn("Ana", { hasPedometer: false });
    await openEditor(phone);
    await saveAndRing(phone);
    await expect(phone.getText("Lapwing can't count your steps.")).toBeVisible();
    await expect(phone.getButton("Turn off alarm")).toBeHidden();
    await phone.checkScreen("alarm-other-task");
    await phone.tapButton("Record 1 km");
    await expect(phone.getButton("Start recording")).toBeVisible();
    await expect(phone.getText("Try another task")).toBeHidden();

    await phone.advanceClock(TASK_PROGRESS_TIMEOUT_MS + MINUTE_MS);
    await phone.tapButton("Walk 200 steps");
    await phone.tapButton("Turn off alarm");
    await expect(getRingingScreen(phone)).toBeHidden();
});

test("an alarm is added, edited, switched off and deleted, with a warning while notifications are off", async ({
    phone,
    page,
}) => {
    await phone.signIn("Ana", { hasNotificationPermission: false });
    await openEditor(phone);
    await phone.tapButton(/change time/);
    await page.getByLabel("Time", { exact: true }).fill("05:45");
    await phone.tapButton("OK");
    for (const name of ["Mon", "Tue", "Wed", "Thu", "Fri"]) await page.getByRole("checkbox", { name }).click();
    await phone.checkScreen("alarm-editor");
    await phone.tapButton("Save alarm");
    await expect(phone.getText("Notifications are off")).toBeVisible();
    await phone.checkScreen("alarm-list");

    await phone.tapButton(/5:45 Weekdays · Walk 200 steps Rings in 7 h/);
    await phone.tapChip("400");
    await phone.setState({ hasNotificationPermission: true });
    await phone.tapButton("Save alarm");
    await page.getByRole("switch", { name: "5:45 alarm" }).click();
    await expect(phone.getText("Notifications are off")).toBeHidden();
    await expectDeviceState(phone, ", 0 notifications");

    await phone.tapButton(/Walk 400 steps$/);
    await phone.tapButton("Delete alarm");
    await phone.tapButton("Delete");
    await expect(phone.getText("No alarms yet")).toBeVisible();
    await phone.checkScreen("alarm-empty");
});
