import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1100, height: 900 } });

test("the dev panel shows the sign-in code, signs in a test login and plays a route", async ({
    phone,
    page,
    backend,
}) => {
    await phone.launchApp();
    await phone.fillField("Email", "new@example.com");
    await phone.tapButton("Send code");
    await expect(page.getByRole("region", { name: "Mail inbox" })).toContainText(/\d{6} is your Lapwing sign-in code/);

    await phone.tapButton("Ana Ribeiro");
    await phone.startRecording();
    await page.getByLabel("Time scale").selectOption("500");
    await page.getByLabel("Screen locked").check();
    await phone.tapButton("Play route");
    await expect(phone.getStat("Distance")).toHaveText(/^1\.3\d km$/);
    await page.getByLabel("Screen locked").uncheck();
    await phone.finishRecording();
    await expect
        .poll(() => backend.database.selectFrom("activities").select("type").execute())
        .toEqual([{ type: "run" }]);
});
