import { DAY_MS } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { expect, test } from "./support/fixtures";

/** A Friday. */
const START_TIME_MS = Date.parse("2026-06-12T10:00+02:00");
const LONG_NAME = "Maximiliane von Martinsberg-Hohenlohe";

test.beforeEach(({ backend }) => backend.clock.setTime(START_TIME_MS));

test("an athlete searches, requests, accepts, declines and removes friends", async ({ phone, page, backend }) => {
    const [ben, chloe, maximiliane] = await Promise.all(
        ["Ben Okafor", "Chloé Martin", LONG_NAME].map((name) => signInAthlete(backend, name)),
    );
    const ana = await phone.signIn();
    await phone.openTab("Profile");
    await phone.tapButton("Friends");
    await expect(phone.getText("No friends yet")).toBeVisible();
    await phone.fillField("Search athletes by name", "Zoe");
    await expect(phone.getText("Nobody by that name")).toBeVisible();
    await phone.fillField("Search athletes by name", " MARTIN ");
    await phone.tapButton("Add Chloé Martin");
    await expect(phone.getText("Request sent")).toBeVisible();
    await phone.checkScreen("friends-search");

    await chloe.call("acceptFriendRequest", { params: { id: ana.id } });
    for (const sender of [ben, maximiliane]) await sender.call("sendFriendRequest", { params: { id: ana.id } });
    await phone.launchApp();
    await phone.openTab("Profile");
    await phone.tapButton(/^Friends.*2 requests/);
    await expect(phone.getButton("Remove Chloé Martin")).toBeVisible();
    await phone.checkScreen("friends");
    await phone.tapButton("Accept Ben Okafor");
    await expect(phone.getButton("Remove Ben Okafor")).toBeVisible();
    await phone.tapButton(`Decline ${LONG_NAME}`);
    await expect(phone.getText(LONG_NAME)).toBeHidden();
    await phone.tapButton("Remove Chloé Martin");
    await phone.tapButton("Remove");
    await expect(page.getByTestId("friend-row")).toHaveText([/Ben Okafor/]);
    expect((await ben.call("listFriends", { query: {} })).items).toMatchObject([{ id: ana.id }]);
    expect(await maximiliane.call("listFriendRequests", {})).toEqual([]);
});

test("leaderboards rank by period and by friends, and always show the own rank", async ({ phone, page, backend }) => {
    const [ana, ben, maximiliane] = await Promise.all(
        ["Ana", "Ben Okafor", LONG_NAME].map((name) => signInAthlete(backend, name)),
    );
    await makeFriends(ana, ben);
    await uploadDistance(ben, START_TIME_MS - DAY_MS, 2000);
    await uploadDistance(maximiliane, START_TIME_MS - DAY_MS, 4000);
    await uploadDistance(ana, START_TIME_MS - 10 * DAY_MS, 3000);
    await uploadDistance(ana, START_TIME_MS - 40 * DAY_MS, 100_000, "ride");

    await phone.signIn();
    await phone.openTab("Profile");
    await phone.tapButton("Leaderboards");
    const otherRows = page.getByTestId("rank-row");
    const ownRow = page.getByTestId("own-rank-row").last();
    await expect(otherRows).toHaveText([/^1.*Maximiliane.*50 XP/, /^2.*Ben Okafor30 XP/]);
    await expect(ownRow).toHaveText(/^3.*Ana \(you\)0 XP/);
    await phone.tapChip("Monthly");
    await expect(ownRow).toHaveText(/^2.*40 XP/);
    await phone.tapChip("All-time");
    await expect(ownRow).toHaveText(/^1.*1,150 XP/);
    await phone.checkScreen("leaderboards");
    await phone.tapChip("Friends");
    await expect(otherRows).toHaveText([/^2.*Ben Okafor/]);

    await phone.advanceClock(7 * DAY_MS);
    await phone.tapChip("Weekly");
    await expect(phone.getText("No XP here yet")).toBeVisible();
    await phone.checkScreen("leaderboards-empty");
});
