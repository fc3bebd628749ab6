import { DAY_MS } from "@lapwing/core";
import { expect, test } from "./support/fixtures";

test("AC-01 a newcomer signs in, completes onboarding and sees an empty History", async ({ phone, backend }) => {
    await phone.launchApp({ regionCode: "GB" });
    await phone.fillField("Email", "ana");
    await phone.tapButton("Send code");
    await expect(phone.getText("Enter your full email address.")).toBeVisible();
    await phone.fillField("Email", " Ana@Example.com ");
    await phone.checkScreen("sign-in");
    await phone.tapButton("Send code");

    await phone.fillField("Sign-in code", "000000");
    await phone.tapButton("Sign in");
    await expect(phone.getText("That code is wrong or has expired")).toBeVisible();
    await phone.checkScreen("sign-in-code");
    await phone.fillField("Sign-in code", backend.mailer.getSignInCode("ana@example.com").replace(/^.../, "$& "));
    await phone.tapButton("Sign in");

    await phone.fillField("Display name", " Ana Ribeiro ");
    await phone.checkScreen("onboarding-name");
    await phone.tapButton("Continue");
    await phone.tapButton("Allow location");
    await expect(phone.getText("Keep recording in your pocket")).toBeVisible();
    await phone.checkScreen("onboarding-location");
    await phone.tapButton("Allow always");
    await expect(phone.getText("GPS drains your battery")).toBeVisible();
    await phone.tapButton("Got it");

    await phone.tapButton("Add contact");
    await phone.fillField("Name", "Mum");
    await phone.fillField("Phone number", "0740");
    await phone.tapButton("Save");
    await expect(phone.getText("Check the number")).toBeVisible();
    await phone.checkScreen("contact-form");
    await phone.fillField("Phone number", "07400 123 456");
    await phone.tapButton("Save");
    await expect(phone.getText("+44 7400 123456")).toBeVisible();
    await phone.checkScreen("onboarding-contacts");
    await phone.tapButton("Done");

    await expect(phone.getText("Ready, Ana Ribeiro?")).toBeVisible();
    await expect(phone.getStat("Covered")).toHaveText("0.0 mi");
    await phone.openTab("History");
    await expect(phone.getText("No activities yet")).toBeVisible();
    await phone.checkScreen("history-empty");
    await phone.tapButton("Start");
    await expect(phone.getButton("Start run")).toBeVisible();

    expect(await backend.database.selectFrom("users").selectAll().execute()).toMatchObject([
        { email: "ana@example.com", units: "mi", currency: "GBP", countryCode: "GB" },
    ]);
    await expect
        .poll(() => backend.database.selectFrom("emergencyContacts").select("phone").execute())
        .toEqual([{ phone: "+447400123456" }]);
});

test("an athlete stays signed in offline and after a month, and a revoked session signs out", async ({
    phone,
    backend,
}) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.advanceClock(31 * DAY_MS);
    await phone.launchApp();
    await expect(phone.getText("Ready, Ana?")).toBeVisible();

    const profileResponse = phone.page.waitForResponse((response) => response.url().endsWith("/me"));
    await phone.setState({ isOnline: true });
    expect((await profileResponse).status()).toBe(200);
    await expect(phone.getText("Ready, Ana?")).toBeVisible();

    await backend.database.deleteFrom("sessions").execute();
    await phone.launchApp();
    await expect(phone.getButton("Send code")).toBeVisible();
});
