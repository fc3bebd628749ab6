import { randomUUID } from "node:crypto";
import { seedActivities } from "@lapwing/dev/server/demo/seedActivities";
import { seedPosts } from "@lapwing/dev/server/demo/seedPosts";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete, type TestAthlete } from "@lapwing/dev/server/testClient";
import { buildDuelInvite, connectTestSocket } from "@lapwing/dev/server/testSocket";
import { LANDSCAPE_NAMES } from "@lapwing/dev/shared/demoLandscapes";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { DEMO_ATHLETE_NAMES } from "@lapwing/dev/shared/testLogins";
import { expect, test } from "./support/fixtures";

const createPost = (athlete: TestAthlete, text: string) =>
    athlete.call("createPost", { body: { id: randomUUID(), text } });
const readFeed = async (athlete: TestAthlete) => (await athlete.call("listPosts", { query: {} })).items;

test("the feed shows photo, activity and win posts, with likes and comments", async ({ phone, page, backend }) => {
    const [demoName, ...otherNames] = DEMO_ATHLETE_NAMES;
    const otherAthletes = await Promise.all(otherNames.map((name) => signInAthlete(backend, name)));
    const world = { backend, otherAthletes, demoAthlete: await phone.signIn(demoName) };
    await seedActivities(world, 7, 1);
    await seedPosts(world);
    await phone.openTab("Community");
    await phone.tapButton("Like, 4 likes");
    await expect(page.getByTestId("post").filter({ hasText: "Chloé" }).getByLabel("Unlike, 5 likes")).toBeVisible();
    await expect.poll(async () => (await readFeed(world.demoAthlete))[0]?.likeCount).toBe(5);
    await phone.checkScreen("feed");

    await phone.getButton("Photo 1 of 1").first().click();
    await expect(page.getByRole("heading", { name: "Photo" })).toBeVisible();
    await phone.checkScreen("post-photo");
    await phone.tapButton("Back");

    await phone.getText("Headwind all the way out").click();
    await expect(phone.getText("The ring road never disappoints")).toBeVisible();
    await phone.fillField("Add a comment", "a".repeat(301));
    await phone.tapButton("Send comment");
    await expect(phone.getText("Write a comment of up to 300 characters.")).toBeVisible();
    await phone.fillField("Add a comment", "Count me in!");
    await phone.tapButton("Send comment");
    await expect(phone.getText("Count me in!")).toBeVisible();
    await expect(phone.getText("2 comments")).toBeVisible();
    await phone.checkScreen("post");

    await phone.tapButton("Options for the comment by Ana Ribeiro");
    await phone.tapButton("Delete comment");
    await expect(phone.getText("Delete this comment?")).toBeVisible();
    await phone.tapButton("Delete comment");
    await expect(phone.getText("Count me in!")).toBeHidden();
    await phone.tapButton("Back");
    await phone.getText(/^Win$/).evaluate((element) => element.closest("[data-testid=post]")?.scrollIntoView());
    await expect(phone.getText("Three days in the hills")).toBeVisible();
    await phone.checkScreen("feed-win");
});

test("an activity that is not uploaded yet is posted from its summary", async ({ phone }) => {
    const ana = await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.startRecording("ride");
    await phone.playPath(DEMO_ROUTES.park.path, 12);
    await phone.finishRecording();
    await phone.tapButton("Post");
    await phone.tapButton("Remove activity");
    await expect(phone.getButton("Post")).toBeDisabled();
    await phone.tapButton("Add an activity");
    await phone.tapButton(/ride.*km/);
    await phone.fillField("Your post", "Round the park");
    await phone.tapButton("Post");
    await expect(phone.getText("We can't reach Lapwing")).toBeVisible();
    await phone.checkScreen("composer-retry");

    await phone.setState({ isOnline: true });
    await phone.tapButton("Retry");
    await expect(phone.getButton(/Round the park.*4\.7\d km/)).toBeVisible();
    expect(await readFeed(ana)).toMatchObject([{ kind: "activity", activity: { type: "ride" } }]);
});

test("a won duel is posted with its activity", async ({ phone, backend }) => {
    const [ana, ben] = [await phone.signIn(), await signInAthlete(backend, "Ben")];
    await makeFriends(ana, ben);
    const benSocket = await connectTestSocket(backend.apiUrl, ben);
    const invite = buildDuelInvite(ana.id);
    await benSocket.call("duel:invite", invite);
    await phone.tapButton("View invite");
    await phone.tapButton("Accept");
    await expect(phone.getButton("Give up")).toBeVisible();
    await phone.moveNorth(200, 5, 30);
    await benSocket.call("duel:forfeit", invite);
    await phone.tapButton("Finish");
    await phone.tapButton("Save activity");
    await expect(phone.getButton("View activity")).toBeVisible();
    await phone.tapButton("Post your win");
    await phone.checkScreen("composer-win");
    await phone.tapButton("Post");
    await expect(phone.getText("Won a 1 km duel")).toBeVisible();
    expect(await readFeed(ben)).toMatchObject([{ kind: "win", activity: { type: "run", polylines: [] } }]);

    await phone.tapButton("0 comments");
    await expect(phone.getText("No comments yet")).toBeVisible();
    await phone.checkScreen("post-win");
    await phone.fillField("Add a comment", "Rematch?");
    await phone.tapButton("Back");
    await phone.tapButton("Discard");
    await expect(phone.getButton("0 comments")).toBeVisible();
});

test("a failed upload and a lost response keep the draft, and Retry posts once", async ({ phone, page, backend }) => {
    const ana = await phone.signIn();
    await phone.openTab("Community");
    await expect(phone.getText("No posts yet")).toBeVisible();
    await phone.checkScreen("feed-empty");
    await phone.tapButton("New post");
    await phone.tapButton("Add photos");
    for (const name of LANDSCAPE_NAMES.slice(0, 4)) await page.getByLabel(name).check();
    await phone.tapButton("Choose");
    await expect(phone.getButton("Add photos")).toBeHidden();
    await phone.fillField("Your post", "a".repeat(501));
    await phone.tapButton("Post");
    await expect(phone.getText("Shorten your post to 500 characters.")).toBeVisible();
    await phone.fillField("Your post", "A week of views");
    await phone.checkScreen("composer");
    await phone.tapButton("Back");
    await phone.tapButton("Keep editing");

    let uploadCount = 0;
    await page.route(`${backend.apiUrl}/media`, (route) => (++uploadCount === 3 ? route.abort() : route.continue()));
    await page.route(`${backend.apiUrl}/posts`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await phone.tapButton("Post");
    await phone.tapButton("Retry");
    await expect.poll(() => readFeed(ana)).toHaveLength(1);
    await phone.tapButton("Retry");
    await expect(phone.getButton("Photo 4 of 4")).toBeVisible();
    expect(await readFeed(ana)).toMatchObject([{ text: "A week of views", photoKeys: { length: 4 } }]);
    expect(uploadCount).toBe(5);

    await phone.tapButton("0 comments");
    await phone.tapButton("Options for the post by Ana");
    await phone.tapButton("Delete post");
    await expect(phone.getText("Delete this post?")).toBeVisible();
    await phone.tapButton("Delete post");
    await expect(phone.getText("No posts yet")).toBeVisible();
});

test("the feed offers Retry while offline, and loads further pages", async ({ phone, page }) => {
    const ana = await phone.signIn();
    for (let postNumber = 1; postNumber <= 25; postNumber++) await createPost(ana, `Day ${postNumber}.`);
    await phone.setState({ isOnline: false });
    await phone.openTab("Community");
    await expect(phone.getButton("Retry")).toBeVisible();
    await phone.setState({ isOnline: true });
    await phone.getText("Day 25.").hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(phone.getText("Day 1.")).toBeVisible({ timeout: 500 });
    }).toPass();
});

test("a post can be reported, and an athlete blocked and unblocked", async ({ phone, backend }) => {
    const ana = await phone.signIn();
    const names = ["Ben", "Chloé", "Maximiliane von Hohenberg-Schwarzenfeld"];
    const others = await Promise.all(names.map((name) => signInAthlete(backend, name)));
    for (const athlete of others) await createPost(athlete, `Hello from ${athlete.displayName}`);
    const { id } = await createPost(ana, "Cheap watches for sale");
    for (const athlete of others) await athlete.call("reportPost", { params: { id } });
    await phone.openTab("Community");
    await expect(phone.getText("only you can see it now")).toBeVisible();

    await phone.tapButton("Options for the post by Chloé");
    await expect(phone.getText("Post options")).toBeVisible();
    await phone.checkScreen("post-menu");
    await phone.tapButton("Report post");
    await expect(phone.getText("Report this post?")).toBeVisible();
    await phone.tapButton("Report post");
    await expect(phone.getText("Hello from Chloé")).toBeHidden();

    await phone.tapButton("Options for the post by Ben");
    await phone.tapButton("Block athlete");
    await expect(phone.getText("Block Ben?")).toBeVisible();
    await phone.tapButton("Block athlete");
    await expect(phone.getText("Hello from Ben")).toBeHidden();

    await phone.openTab("Profile");
    await phone.tapButton(/^Settings/);
    await phone.tapButton("Blocked athletes");
    await expect(phone.getButton("Unblock Ben")).toBeVisible();
    await phone.checkScreen("blocked-athletes");
    await phone.tapButton("Unblock Ben");
    await expect(phone.getText("Nobody is blocked")).toBeVisible();
    await phone.tapButton("Back");
    await phone.tapButton("Back");
    await phone.openTab("Community");
    await expect(phone.getText("Hello from Ben")).toBeVisible();
});
