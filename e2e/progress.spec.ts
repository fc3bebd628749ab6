import { DAY_MS, HOUR_MS } from "@lapwing/core";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { expect, test } from "./support/fixtures";

/** A Friday. */
const START_TIME_MS = Date.parse("2026-06-12T10:00+02:00");

test.beforeEach(({ backend }) => backend.clock.setTime(START_TIME_MS));

test("a run earns XP, quests, a badge and a streak once it is uploaded", async ({ phone, page }) => {
    await phone.signIn();
    await expect(page.getByTestId("quest-dailyCount")).toContainText("0 of 1");
    await phone.setState({ isOnline: false });
    await phone.startRecording();
    await phone.moveNorth(1200);
    await phone.finishRecording();
    await expect(phone.getText("Results follow the upload")).toBeVisible();
    await phone.setState({ isOnline: true });
    await expect(phone.getStat("XP earned")).toHaveText("22");
    await expect(page.getByTestId("activity-rewards")).toContainText(
        /Distance covered\+12 XP.*Get out today.*\+10 XP.*First steps/,
    );

    await phone.tapButton("Back");
    await expect(page.getByTestId("quest-dailyCount")).toContainText("Done");
    await expect(page.getByTestId("quest-dailyDistance")).toContainText("1.20 of 5 km");
    await page.getByTestId("quest-weeklyChallenges").scrollIntoViewIfNeeded();
    await phone.checkScreen("home-quests");

    await phone.openTab("Profile");
    await expect(phone.getStat("Total XP")).toHaveText("22");
    await expect(phone.getStat("Streak")).toHaveText("1 day");
    await phone.tapButton("See all");
    await expect(page.getByTestId("earned-badges")).toContainText("First steps");
    await expect(page.getByTestId("locked-badges")).toContainText("Run 21.1 km in one go");
    await phone.checkScreen("badges");
});

test("the summary says why an activity earns nothing", async ({ phone }) => {
    await phone.signIn();
    await phone.startRecording();
    await phone.moveNorth(1500, 12);
    await phone.finishRecording();
    await expect(phone.getText("average speed is too high to count")).toBeVisible();
});

test("double XP doubles a run, and a shield covers the missed day before it", async ({ phone, page, backend }) => {
    const ana = await signInAthlete(backend, "Ana Ribeiro");
    for (const ageDays of [4, 3, 2]) await uploadDistance(ana, START_TIME_MS - ageDays * DAY_MS, 8000);
    await ana.call("startTrainingPlan", { body: { code: "first5k" } });
    await phone.signIn("Ana Ribeiro");
    await phone.openTab("Profile");
    await expect(phone.getStat("Level")).toHaveText("2");
    await expect(phone.getText("Your streak is shielded")).toBeVisible();
    await phone.checkScreen("profile");
    await phone.tapButton("Activate Double XP");
    await expect(phone.getText("Double XP is on until")).toBeVisible();
    await expect(page.getByTestId("power-up-doubleXp")).toHaveText("×0");
    await phone.getButton("Settings").scrollIntoViewIfNeeded();
    await phone.checkScreen("profile-power-ups");

    await phone.openTab("Home");
    await phone.startRecording();
    await phone.moveNorth(1200);
    await phone.finishRecording();
    await expect(phone.getStat("XP earned")).toHaveText(String(2 * (12 + 10 + 75)));
    await phone.getText("Power-up for a weekly quest").scrollIntoViewIfNeeded();
    await expect(phone.getText("Power-up for reaching level 3")).toBeVisible();
    await phone.checkScreen("activity-rewards");
    await phone.tapButton("Back");
    await phone.openTab("Profile");
    await expect(phone.getStat("Streak")).toHaveText("5 days");
    // One shield was spent, and level 3 earned another.
    await expect(page.getByTestId("power-up-streakShield")).toHaveText("×1");
});

test("a saved run ticks a session of the training plan", async ({ phone, page }) => {
    await phone.signIn();
    await phone.openTab("Profile");
    await phone.tapButton("Training plans");
    await phone.tapButton(/^First 5K/);
    await phone.tapButton("Start this plan");
    await expect(phone.getText("0 of 18 sessions done")).toBeVisible();
    await phone.tapButton("Back");
    await phone.tapButton("Back");

    await phone.openTab("Home");
    await phone.startRecording();
    await phone.moveNorth(1100);
    await phone.finishRecording();
    await expect(phone.getText("Session 1 ticked off")).toBeVisible();
    await phone.tapButton("Back");
    await phone.openTab("Profile");
    await phone.tapButton(/^Training plans.*1 of 18 sessions done/);
    await phone.checkScreen("plans");
    await phone.tapButton(/^First 5K/);
    await expect(page.getByTestId("plan-session")).toContainText([/Run 1 km.*Done/, /Run 1 km.*Up next/]);
    await phone.checkScreen("plan");

    await phone.tapButton("Back");
    await phone.tapButton(/^50 km ride/);
    await phone.tapButton("Start this plan");
    await phone.tapButton("Switch plan");
    await expect(phone.getText("0 of 12 sessions done")).toBeVisible();
    await phone.tapButton("Leave plan");
    await expect(phone.getText("Leave this plan?")).toBeVisible();
    await phone.tapButton("Leave plan");
    await expect(phone.getButton("Start this plan")).toBeVisible();
});

test("Profile keeps its rows offline, and loads when the connection returns", async ({ phone }) => {
    const ana = await phone.signIn();
    await uploadDistance(ana, START_TIME_MS - HOUR_MS, 2000);
    await phone.setState({ isOnline: false });
    await phone.openTab("Profile");
    await expect(phone.getText("No connection")).toBeVisible();
    for (const name of ["Leaderboards", "Shop", "Alarms", "Settings"])
        await expect(phone.getButton(name)).toBeVisible();
    await phone.checkScreen("profile-offline");
    await phone.setState({ isOnline: true });
    await expect(phone.getStat("Total XP")).toHaveText("30");
});
