import { expect, test } from "./support/fixtures";
import type { PhonePage } from "./support/PhonePage";

async function openSettings(phone: PhonePage) {
    await phone.openTab("Profile");
    await phone.tapButton(/^Settings/);
}

test("a change of units applies at once and offline, survives a relaunch and reaches the server", async ({ phone }) => {
    const ana = await phone.signIn();
    await phone.startRecording("ride");
    await phone.moveNorth(1610, 10);
    await phone.finishRecording();
    await phone.tapButton("Back");
    await phone.openTab("History");
    await expect(phone.getButton(/ride.*1\.61 km/)).toBeVisible();

    await phone.setState({ isOnline: false });
    await openSettings(phone);
    await phone.tapChip("Miles");
    await phone.tapButton("Back");
    await phone.openTab("History");
    await expect(phone.getButton(/ride.*1\.00 mi/)).toBeVisible();

    await phone.launchApp({ isOnline: true });
    await expect.poll(async () => (await ana.call("getProfile", {})).units).toBe("mi");
    await phone.openTab("History");
    await expect(phone.getButton(/ride.*1\.00 mi/)).toBeVisible();
});

test("the name, avatar and currency are saved on the server", async ({ phone, page }) => {
    const ana = await phone.signIn();
    await openSettings(phone);
    await phone.tapButton(/^Display name/);
    await phone.fillField("Display name", " ");
    await phone.tapButton("Save");
    await expect(phone.getText("Enter a name of up to 40 characters.")).toBeVisible();
    await phone.fillField("Display name", " Ana Ribeiro ");
    await phone.checkScreen("settings-name");
    await phone.tapButton("Save");

    await phone.tapButton("Add photo");
    await page.getByLabel("Evening pass").check();
    await phone.tapButton("Choose");
    await expect(phone.getButton("Change photo")).toBeVisible();
    await phone.checkScreen("settings");

    await phone.tapButton(/^Currency.*Euro/);
    await phone.fillField("Search currencies", "FRANC");
    await phone.checkScreen("settings-currency");
    await phone.tapButton(/^Swiss Franc/);
    await expect(phone.getButton(/^Currency.*Swiss Franc/)).toBeVisible();
    expect(await ana.call("getProfile", {})).toMatchObject({
        displayName: "Ana Ribeiro",
        currency: "CHF",
        avatarKey: expect.any(String),
    });

    await phone.tapButton("Remove photo");
    await phone.tapButton("Remove");
    await expect(phone.getButton("Add photo")).toBeVisible();
});

test("appearance and auto-pause persist, and the battery advice and credits are shown", async ({ phone, page }) => {
    await phone.signIn();
    await openSettings(phone);
    const autoPauseSwitch = page.getByRole("switch", { name: "Auto-pause" });
    await phone.tapChip("Dark");
    await autoPauseSwitch.click();
    await expect(autoPauseSwitch).not.toBeChecked();

    await phone.launchApp();
    await openSettings(phone);
    await expect(page.getByRole("heading", { name: "Preferences" })).toHaveCSS("color", "rgb(242, 247, 245)");
    await expect(autoPauseSwitch).not.toBeChecked();
    await expect(phone.getText("drains your battery")).toBeVisible();
    await phone.tapChip("System");
    await phone.getButton("Delete account").scrollIntoViewIfNeeded();
    await phone.checkScreen("settings-end");
    await phone.tapButton("Data credits");
    await expect(phone.getText("© OpenStreetMap contributors")).toBeVisible();
    await phone.checkScreen("credits");
});

test("deleting the account ends a recording and a live share, and clears the phone", async ({
    phone,
    page,
    backend,
}) => {
    const ana = await phone.signIn();
    const readStorage = () =>
        page.evaluate(async () => {
            const { storage } = window.lapwingDev.services.adapters;
            const keys = await storage.getAllKeys();
            return [...keys, ...(await Promise.all(keys.map((key) => storage.getItem(key))))].join();
        });
    await phone.startRecording();
    await page.evaluate(() => window.lapwingDev.services.safety.liveShare.startShare());
    await phone.moveNorth(200);
    await phone.tapButton("Back");
    await openSettings(phone);
    await phone.tapButton("Delete account");
    await expect(phone.getText(`the account of ${ana.email}`)).toBeVisible();
    await phone.checkScreen("delete-account");
    await phone.tapButton("Delete my account");

    await phone.setState({ isOnline: false });
    await phone.tapButton("Delete for good");
    await expect(phone.getText("We can't reach Lapwing")).toBeVisible();
    expect(await readStorage()).toContain(`user/${ana.id}`);

    await phone.setState({ isOnline: true });
    await phone.tapButton("Delete my account");
    await phone.tapButton("Delete for good");
    await expect(phone.getText("Your account is deleted")).toBeVisible();
    await expect(phone.getText("Sign in or join")).toBeVisible();
    expect(await readStorage()).not.toMatch(new RegExp(`${ana.id}|"lat"`));
    await expect
        .poll(() => page.evaluate(() => window.lapwingDev.phone.store.getState().isLocationTaskRunning))
        .toBe(false);
    expect((await ana.send("getProfile", {})).status).toBe(401);
    await backend.runPeriodicTasks();
    expect(await backend.database.selectFrom("users").select("id").execute()).toEqual([]);
});
