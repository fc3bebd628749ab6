import { DAY_MS } from "@lapwing/core";
import { seedEvents } from "@lapwing/dev/server/demo/seedEvents";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { expect, test } from "./support/fixtures";

async function seedDemoEvents(backend: DevBackend) {
    const [demoAthlete, ...otherAthletes] = await Promise.all(
        ["Ana", "Ben", "Chloé", "Daniel"].map((name) => signInAthlete(backend, name)),
    );
    await seedEvents({ backend, demoAthlete: demoAthlete!, otherAthletes });
    return otherAthletes;
}

test("an athlete finds an event on Home, joins it and leaves it", async ({ phone, backend }) => {
    await seedDemoEvents(backend);
    await phone.signIn();
    await phone.getButton(/^Coached intervals.*Full/).scrollIntoViewIfNeeded();
    await phone.checkScreen("events-home");
    await phone.tapButton(/^Old town night run.*10 places left/);

    const { startsAt } = await backend.database
        .selectFrom("events")
        .select("startsAt")
        .where("title", "=", "Old town night run")
        .executeTakeFirstOrThrow();
    const localTime = startsAt.toLocaleTimeString("en-GB", { timeZone: "Europe/Berlin", timeStyle: "short" });
    await expect(phone.getStat("Places left")).toHaveText("10");
    await expect(phone.getText(localTime)).toBeVisible();
    await phone.checkScreen("event-detail");
    await phone.tapButton("Join event");
    await expect(phone.getStat("Places left")).toHaveText("9");

    await phone.tapButton("Back");
    await phone.openTab("Race");
    await phone.tapButton(/^Events/);
    await expect(phone.getButton(/^Ring road social ride/)).toBeVisible();
    await phone.checkScreen("events-list");
    await phone.tapButton(/^Old town night run.*You're going/);
    await phone.tapButton("Leave event");
    await expect(phone.getText("Leave this event?")).toBeVisible();
    await phone.tapButton("Leave event");
    await expect(phone.getButton("Join event")).toBeEnabled();
    await expect(phone.getStat("Places left")).toHaveText("10");
});

test("an event that fills up or starts while on screen cannot be joined", async ({ phone, backend }) => {
    const [ben] = await seedDemoEvents(backend);
    const params = await backend.database
        .updateTable("events")
        .set({ capacity: 3 })
        .where("title", "=", "Old town night run")
        .returning("id")
        .executeTakeFirstOrThrow();
    await phone.signIn();
    await phone.tapButton(/^Old town night run.*1 place left/);
    await expect(phone.getButton("Join event")).toBeEnabled();
    await ben!.call("joinEvent", { params });
    await phone.tapButton("Join event");
    await expect(phone.getText("Sorry, the last place has been taken.")).toBeVisible();
    await expect(phone.getButton("This event is full")).toBeDisabled();

    await phone.setState({ isScreenLocked: true });
    await phone.advanceClock(7 * DAY_MS);
    await phone.setState({ isScreenLocked: false });
    await expect(phone.getButton("This event has started")).toBeDisabled();
});

test("the list has an offline state and an empty state", async ({ phone }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.launchApp();
    await phone.openTab("Race");
    await phone.tapButton(/^Events/);
    await expect(phone.getButton("Retry")).toBeVisible();
    await phone.setState({ isOnline: true });
    await expect(phone.getText("No events coming up")).toBeVisible();
});
