import { seedDemoData } from "@lapwing/dev/server/demo/seedDemoData";
import { DEMO_ATHLETE_NAMES } from "@lapwing/dev/shared/testLogins";
import { expect, test } from "./support/fixtures";

test("the demo account has history, challenges, segments, events, friends, posts and orders", async ({
    phone,
    page,
    backend,
}) => {
    async function expectScreen(name: string, text: string | RegExp) {
        await phone.getText(text).first().scrollIntoViewIfNeeded();
        await expect(page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
        await phone.checkScreen(`demo-${name}`);
    }

    async function visitScreen(buttonName: RegExp, name: string, text: string | RegExp) {
        await phone.tapButton(buttonName);
        await expectScreen(name, text);
        await phone.tapButton("Back");
    }

    await seedDemoData(backend);
    await phone.signIn(DEMO_ATHLETE_NAMES[0]);
    await expect(phone.getText("OpenStreetMap")).toBeVisible();
    await expectScreen("home", "This week");
    await expectScreen("home-challenges", "OpenStreetMap");
    await phone.openTab("History");
    await expectScreen("history", /(Morning|Evening) ride/);
    await visitScreen(/run.*7\.\d\d km/, "activity", "Moving time");
    await phone.openTab("Race");
    await expectScreen("race", "Ghost race");
    await visitScreen(/^Segments/, "segments", "Near you");
    await visitScreen(/^Events/, "events", /places? left/);
    await phone.openTab("Community");
    await expectScreen("feed", /Okafor|Martin|Weber|Tanaka|Haddad/);
    await phone.openTab("Profile");
    await expectScreen("profile", "Total XP");
    await visitScreen(/^Friends/, "friends", DEMO_ATHLETE_NAMES[1]);
    await phone.tapButton("Shop");
    await visitScreen(/orders/i, "orders", "Shipped");
});
