import { DAY_MS, decodePolyline, getPeriod } from "@lapwing/core";
import { seedWays } from "@lapwing/dev/server/demo/seedWays";
import { expect, test } from "./support/fixtures";

/** The Thursday of next week, so that no week ends during a test. */
test.beforeEach(({ backend }) => {
    backend.clock.setTime(getPeriod("week", Date.now(), "UTC").endTimeMs + 3.5 * DAY_MS);
});

test("AC-06 walking an open challenge's route marks it done and increases XP", async ({ phone, page, backend }) => {
    await seedWays({ backend });
    const athlete = await phone.signIn();
    await expect(phone.getText("0 of 5 done this week")).toBeVisible();
    const [challenge] = await athlete.call("listChallenges", { query: {} });
    const path = decodePolyline(challenge.routePolyline);
    const challengeRow = phone.getButton(new RegExp(`^${challenge.title}`));

    await challengeRow.click();
    await expect(phone.getText(`Starts on ${challenge.startWayName}`)).toBeVisible();
    await expect(phone.getText(/^Head (north|east|south|west)$/)).toBeVisible();
    await expect(phone.getText(challenge.isBicycleAllowed ? "Run or ride" : "On foot only")).toBeVisible();
    await expect(phone.getText("© OpenStreetMap contributors")).toBeVisible();
    await phone.checkScreen("challenge");

    await phone.setState({ position: path[0] });
    await phone.tapButton("Start challenge");
    await phone.tapButton("Start run");
    await expect(phone.getButton("Pause")).toBeVisible();
    await expect(page.locator("path[stroke-dasharray]:visible")).toHaveCount(1);
    await phone.playPath(path, 1.5);
    await phone.finishRecording();
    await expect(phone.getText(challenge.title)).toBeVisible();

    await phone.tapButton("Back");
    await expect(phone.getText(/^Done$/)).toBeVisible();
    await phone.tapButton("Back");
    await expect(challengeRow).toContainText("Done");
    await phone.getText("© OpenStreetMap contributors").scrollIntoViewIfNeeded();
    await phone.checkScreen("home-challenges");
    await phone.openTab("Profile");
    await expect.poll(() => phone.readStat("Total XP")).toBeGreaterThan(challenge.xp);
});

test("Home says when it has no position or no mapped ways, and renews the list each week", async ({
    phone,
    backend,
}) => {
    await phone.signIn("Ana", { locationLevel: "denied" });
    await expect(phone.getText("We can't tell where you are")).toBeVisible();

    await phone.setState({ locationLevel: "always" });
    await phone.launchApp();
    await phone.getText("No mapped routes nearby").scrollIntoViewIfNeeded();
    await phone.checkScreen("home-no-ways");

    await seedWays({ backend });
    for (const expectedRowCount of [5, 10]) {
        await phone.launchApp();
        await expect(phone.getButton(/ loop.*XP/)).toHaveCount(5);
        expect(await backend.database.selectFrom("challenges").select("id").execute()).toHaveLength(expectedRowCount);
        await phone.advanceClock(7 * DAY_MS);
    }
});
