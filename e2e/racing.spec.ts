import { DAY_MS, MINUTE_MS, RACE_COUNTDOWN_MS } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { buildDuelInvite, connectTestSocket } from "@lapwing/dev/server/testSocket";
import { TOWN_CENTER } from "@lapwing/dev/shared/demoTown";
import { expect, test } from "./support/fixtures";
import type { PhonePage } from "./support/PhonePage";

const LONG_NAME = "Maximiliane von Hohenberg-Schwarzenbach";

async function openRaceEntry(phone: PhonePage, name: RegExp) {
    await phone.openTab("Race");
    await phone.tapButton(name);
}

async function skipCountdown(phone: PhonePage) {
    await phone.page.waitForFunction(() => window.lapwingDev.services.racing.tracker.progressStore.getState().progress);
    await phone.advanceClock(RACE_COUNTDOWN_MS);
}

function expectLane(phone: PhonePage, name: string, percent: RegExp) {
    return expect(phone.page.getByRole("progressbar", { name, exact: true })).toHaveAttribute("aria-valuenow", percent);
}

test("AC-07 two athletes race a 1 km duel, see each other's progress, and one wins", async ({
    phone,
    secondPhone,
    backend,
}) => {
    const [ana, ben] = await Promise.all([phone.signIn("Ana"), secondPhone.signIn("Ben")]);
    await makeFriends(ana, ben);
    await makeFriends(ana, await signInAthlete(backend, LONG_NAME));
    await openRaceEntry(phone, /^Duels/);
    await expect(phone.getText("No duels yet")).toBeVisible();
    await phone.checkScreen("duels-empty");
    await phone.tapButton("New duel");
    await phone.tapChip("1 km");
    await phone.tapChip("Ben");
    await phone.checkScreen("duel-new");
    await phone.tapButton("Send invite");
    await expect(phone.getText("Waiting for Ben")).toBeVisible();

    await expect(secondPhone.getText("Ana challenges you to a 1 km run.")).toBeVisible();
    await secondPhone.tapButton("View invite");
    await secondPhone.checkScreen("duel-invite");
    await secondPhone.tapButton("Accept");
    for (const each of [phone, secondPhone]) await expect(each.getButton("Give up")).toBeVisible();
    await phone.checkScreen("duel-countdown");
    await skipCountdown(phone);

    await phone.moveNorth(410, 4);
    await secondPhone.moveNorth(260, 4);
    await expectLane(phone, "You", /^4[01]$/);
    await expectLane(phone, "Ben", /^2[56]$/);
    await expectLane(secondPhone, "Ana", /^4[01]$/);
    await expect(secondPhone.getText("Behind")).toBeVisible();
    await phone.checkScreen("duel-live");

    await phone.setState({ isScreenLocked: true });
    await phone.moveNorth(620, 4);
    await expect(secondPhone.getText("Ana won")).toBeVisible();
    await secondPhone.checkScreen("duel-lost");
    await phone.setState({ isScreenLocked: false });
    await expect(phone.getText("You won")).toBeVisible();
    expect(await backend.database.selectFrom("duels").select("winnerId").execute()).toEqual([{ winnerId: ana.id }]);

    await phone.tapButton("Finish");
    await phone.tapButton("Save activity");
    await expect(phone.getButton(/^Post/)).toBeVisible();
    await expect(phone.getButton("View activity")).toBeVisible();
    await phone.checkScreen("duel-won");
    await phone.tapButton("Done");
    await expect(phone.getButton(/Ben.*1 km run.*Won/)).toBeVisible();
    await phone.checkScreen("duels");
    await expect
        .poll(() => backend.database.selectFrom("activities").select("userId").execute())
        .toEqual([{ userId: ana.id }]);
});

test("an invite waits for an offline friend, and can be declined or expire", async ({ phone, backend }) => {
    const [ana, friend] = [await signInAthlete(backend, "Ana"), await signInAthlete(backend, LONG_NAME)];
    await makeFriends(ana, friend);
    const friendSocket = await connectTestSocket(backend.apiUrl, friend);
    await friendSocket.call("duel:invite", buildDuelInvite(ana.id, { type: "ride", distanceM: 10_000 }));
    friendSocket.socket.disconnect();

    await phone.signIn("Ana");
    await expect(phone.getText(/challenges you to a 10 km ride/)).toBeVisible();
    await phone.checkScreen("duel-invite-dialog");
    await phone.tapButton("Not now");
    await phone.openTab("Race");
    await phone.checkScreen("race");
    await phone.tapButton(/10 km ride/);
    await phone.tapButton("Decline");
    await expect(phone.getText("Invite declined")).toBeVisible();
    await phone.tapButton("Done");

    await phone.tapButton(/^Duels/);
    await phone.tapButton("New duel");
    await phone.tapChip(LONG_NAME);
    await phone.tapButton("Send invite");
    await expect(phone.getText(`${LONG_NAME} was offline`)).toBeVisible();
    await phone.checkScreen("duel-waiting");
    await phone.advanceClock(10 * MINUTE_MS);
    await expect(phone.getText("Invite expired")).toBeVisible();
    await phone.checkScreen("duel-expired");
});

test("a duel against the scripted opponent shows a lost connection, and can be given up", async ({ phone }) => {
    await phone.signIn();
    await phone.tapButton("Dev");
    await phone.tapButton("Invite me");
    await phone.tapButton("Dev");
    await phone.tapButton("View invite");
    await phone.tapButton("Accept");
    await skipCountdown(phone);
    await phone.moveNorth(200, 4);
    await expectLane(phone, "Robin Pacer", /^[1-4]\d$/);

    await phone.setState({ isOnline: false });
    await expect(phone.getText(/^Reconnecting/)).toBeVisible();
    await phone.checkScreen("duel-reconnecting");
    await phone.setState({ isOnline: true });
    await expect(phone.getText(/^Reconnecting/)).toBeHidden();

    await phone.tapButton("Back");
    await openRaceEntry(phone, /Back to your duel/);
    await phone.tapButton("Give up");
    await phone.page.getByRole("dialog").getByRole("button", { name: "Give up" }).click();
    await expect(phone.getText("Robin Pacer won")).toBeVisible();
});

test("AC-08 the gap changes sign when the athlete passes the ghost, also offline", async ({ phone }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.startRecording();
    await phone.moveNorth(1000, 3);
    await phone.finishRecording();
    await phone.tapButton("Back");
    await phone.setState({ position: TOWN_CENTER });

    await openRaceEntry(phone, /^Ghost race/);
    await expect(phone.getButton(/^Your best run/)).toBeVisible();
    await phone.checkScreen("ghosts");
    await phone.tapButton(/^Your best run/);
    await expect(phone.getStat("Time to beat")).toBeVisible();
    await phone.checkScreen("ghost");
    await phone.tapButton("Start ghost race");
    await skipCountdown(phone);

    await phone.moveNorth(150, 2.5);
    await expect(phone.getStat("Gap")).toHaveText(/^−\d+ m$/);
    await expect(phone.getStat("Time gap")).toHaveText(/^−\d:\d\d$/);
    await phone.checkScreen("ghost-behind");
    await phone.moveNorth(750, 7);
    await expect(phone.getStat("Gap")).toHaveText(/^\+\d+ m$/);
    await expect(phone.getStat("Time gap")).toHaveText(/^\+\d:\d\d$/);

    await phone.moveNorth(130, 7);
    await expect(phone.getText("You beat your ghost")).toBeVisible();
    await phone.checkScreen("ghost-won");
    await phone.tapButton("Finish");
    await phone.tapButton("Save activity");
    await phone.tapButton("View activity");
    await expect(phone.getStat("Distance")).toHaveText("1.03 km");
});

test("a drag sprint saves the running activity first, and sets a personal best offline", async ({ phone }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.startRecording();
    await phone.moveNorth(600);
    await phone.tapButton("Back");
    await openRaceEntry(phone, /^Drag sprint/);
    await phone.tapChip("200 m");
    await phone.tapButton("Start sprint");
    await phone.tapButton("Save activity");
    await expect(phone.getText("Get ready")).toBeVisible();
    await skipCountdown(phone);

    await phone.moveNorth(120, 7);
    await expectLane(phone, "200 m run", /^(5\d|60)$/);
    await phone.checkScreen("sprint-live");
    await phone.setState({ isScreenLocked: true });
    await phone.moveNorth(100, 7);
    await phone.setState({ isScreenLocked: false });
    await expect(phone.getText("New personal best")).toBeVisible();
    await expect(phone.getButton("View activity")).toBeVisible();
    await phone.checkScreen("sprint-result");
    const time = await phone.getStat("Your time").innerText();
    expect(parseFloat(time)).toBeGreaterThan(200 / 7);

    await phone.launchApp();
    await openRaceEntry(phone, /^Drag sprint/);
    await expect(phone.getText(time)).toBeVisible();
    await phone.checkScreen("sprint");
    await phone.tapButton("Back");
    await phone.openTab("History");
    await expect(phone.getButton(/run.*0\.60 km/)).toBeVisible();
    await expect(phone.getButton(/run.*0\.2\d km/)).toBeVisible();
});

test("a former segment holder is told, and can open the segment", async ({ phone, backend }) => {
    const [ana, ben] = [await phone.signIn("Ana"), await signInAthlete(backend, "Ben")];
    const startTimeMs = backend.clock.now() - DAY_MS;
    const { id: activityId } = await uploadActivity(ana, { startTimeMs });
    await ana.call("createSegment", {
        body: { activityId, name: "Canal sprint", startDistanceM: 50, endDistanceM: 400 },
    });
    await uploadActivity(ben, { startTimeMs, speedMps: 4 });
    await phone.openTab("Race");
    await expect(phone.getText("Ben took “Canal sprint” from you.").first()).toBeVisible();
    await phone.checkScreen("race-segment-lost");
    await phone.tapButton("Win it back");
    await expect(phone.page.getByRole("heading", { name: "Canal sprint" })).toBeVisible();
    await phone.tapButton("Back");
    await expect(phone.getButton("Win it back")).toBeHidden();
});
