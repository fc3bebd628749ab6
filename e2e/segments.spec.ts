import { HOUR_MS } from "@lapwing/core";
import { signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { expect, test } from "./support/fixtures";

const { path } = DEMO_ROUTES.block;

test("an athlete creates a segment, loses it to a rival and claims it back", async ({ phone, page, backend }) => {
    async function moveSlider(name: string, fraction: number) {
        const slider = page.getByRole("slider", { name });
        const { width, height } = (await slider.boundingBox())!;
        await slider.click({ position: { x: width * fraction, y: height / 2 } });
    }

    await phone.signIn();
    await phone.startRecording();
    await phone.playPath(path, 3);
    await phone.finishRecording();
    await expect(phone.getText("No segment times on this activity")).toBeVisible();
    await phone.tapButton("Back");
    await phone.openTab("Race");
    await phone.tapButton(/Segments/);
    await expect(phone.getText("No segments near you")).toBeVisible();
    await phone.checkScreen("segments-empty");

    await phone.tapButton("Create a segment");
    await phone.tapButton(/run.*km/);
    await expect(phone.getText("Segments are public")).toBeVisible();
    await moveSlider("Segment finish", 0.4);
    await expect(phone.getText("Choose a stretch of at least 200 m")).toBeVisible();
    await moveSlider("Segment start", 0.2);
    await moveSlider("Segment finish", 0.75);
    await phone.tapButton("Publish segment");
    await expect(phone.getText("Enter a name")).toBeVisible();
    await phone.fillField("Segment name", "Garden Lane hairpin");
    await phone.checkScreen("segment-new");
    await phone.tapButton("Publish segment");
    await expect(page.getByTestId("own-rank-row")).toContainText("Holder");
    expect(await phone.readStat("Distance")).toBeCloseTo(0.73, 1);

    const rival = await signInAthlete(backend, "Bartholomew Featherstonehaugh");
    await uploadActivity(rival, { path, speedMps: 4, startTimeMs: backend.clock.now() - HOUR_MS });
    await expect(phone.getText("took “Garden Lane hairpin” from you")).toBeVisible();
    await phone.launchApp();
    await phone.openTab("Race");
    await phone.tapButton(/Segments/);
    await expect(phone.getButton(/Garden Lane hairpin.*Bartholomew/)).toBeVisible();
    await phone.checkScreen("segments");
    await phone.tapButton(/Garden Lane hairpin.*Bartholomew/);
    await expect(page.getByTestId("rank-row")).toContainText(/Bartholomew.*Holder/);
    await expect(phone.getStat("Your rank")).toHaveText("2");
    await phone.checkScreen("segment");

    await phone.tapButton("Claim this segment");
    await phone.tapButton("Start run");
    await expect(phone.getButton("Pause")).toBeVisible();
    await phone.playPath([...path, ...path], 5);
    await phone.finishRecording();
    const effortRow = phone.getButton(/Garden Lane hairpin.*You hold it/);
    await expect(effortRow).toContainText(/2:\d\d · 2:\d\d.*Your best/);
    await effortRow.scrollIntoViewIfNeeded();
    await phone.checkScreen("activity-segments");

    await effortRow.click();
    await phone.tapButton("Delete segment");
    await phone.tapButton("Delete");
    await expect(phone.getText("No segment times on this activity")).toBeVisible();
});

test("offline, the segment list offers Retry", async ({ phone }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.openTab("Race");
    await phone.tapButton(/Segments/);
    await expect(phone.getButton("Retry")).toBeVisible();
    await phone.setState({ isOnline: true });
    await expect(phone.getText("No segments near you")).toBeVisible();
});
