import { randomUUID } from "node:crypto";
import { DAY_MS, decodePolyline, getDistanceM, MIN_HIDDEN_RADIUS_M, resamplePath, type NewPost } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete, uploadActivity, type TestAthlete } from "@lapwing/dev/server/testClient";
import { uploadLandscape } from "@lapwing/dev/server/testPhotos";
import { connectTestSocket, startDuel } from "@lapwing/dev/server/testSocket";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";

const startTimeMs = Date.now() - DAY_MS;

const createPost = (athlete: TestAthlete, fields?: Partial<NewPost>) =>
    athlete.call("createPost", { body: { id: randomUUID(), text: "Hello", ...fields } });
const sendComment = (athlete: TestAthlete, postId: string, text: string, id = randomUUID()) =>
    athlete.send("createComment", { params: { id: postId }, body: { id, text } });
const readFeed = async (athlete: TestAthlete) => (await athlete.call("listPosts", { query: {} })).items;
const readComments = async (athlete: TestAthlete, id: string) =>
    (await athlete.call("listComments", { params: { id }, query: {} })).items;

async function expectPostUnavailable(athlete: TestAthlete, id: string) {
    expect((await readFeed(athlete)).map((post) => post.id)).not.toContain(id);
    const params = { id };
    const responses = await Promise.all([
        athlete.send("getPost", { params }),
        athlete.send("listComments", { params }),
        athlete.send("reportPost", { params }),
        athlete.send("setPostLike", { params, body: { isLiked: true } }),
        sendComment(athlete, id, "Hello"),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
}

test("no response about a posted activity holds its true start or end", async ({ ana, ben }) => {
    const path = DEMO_ROUTES.oldTown.path.slice(0, -3);
    const activity = await uploadActivity(ana, { startTimeMs, path });
    const { id } = await createPost(ana, { activityId: activity.id });

    for (const post of [...(await readFeed(ben)), await ben.call("getPost", { params: { id } })]) {
        const { polylines, sharpTurns, ...figures } = post.activity!;
        const positions = [
            ...polylines.flatMap((polyline) => resamplePath(decodePolyline(polyline), 5)),
            ...sharpTurns,
        ];
        expect(positions.length).toBeGreaterThan(500);
        for (const end of [path[0]!, path.at(-1)!]) {
            expect(Math.min(...positions.map((position) => getDistanceM(position, end)))).toBeGreaterThan(
                MIN_HIDDEN_RADIUS_M,
            );
        }
        expect(figures.distanceM).toBe(activity.stats.distanceM);
        const otherFields = JSON.stringify({ ...post, activity: figures });
        expect(otherFields).not.toMatch(new RegExp(`"lat"|olyline|${activity.id}|${ana.privacySeed}|${ana.email}`));
    }
    expect((await ben.send("getActivityTrack", { params: { id: activity.id } })).status).toBe(404);
});

test("only an own activity can be posted, and deleting it deletes the post", async ({ ana, ben }) => {
    const { id: activityId } = await uploadActivity(ana, { startTimeMs });
    await expect(createPost(ben, { activityId })).rejects.toThrow("status=404");
    const post = await createPost(ana, { activityId, text: "" });
    expect(post.kind).toBe("activity");
    await ana.call("deleteActivity", { params: { id: activityId } });
    await expectPostUnavailable(ben, post.id);
});

test("only the winner can post a duel", async ({ ana, ben, backend }) => {
    await makeFriends(ana, ben);
    const [anaSocket, benSocket] = await Promise.all(
        [ana, ben].map((athlete) => connectTestSocket(backend.apiUrl, athlete)),
    );
    const { raceId: duelId } = await startDuel(anaSocket!, benSocket!);
    await benSocket!.call("duel:forfeit", { raceId: duelId });
    await expect(createPost(ben, { win: { duelId } })).rejects.toThrow("status=404");
    expect(await createPost(ana, { win: { duelId } })).toMatchObject({ kind: "win", duelDistanceM: 1000 });
});

test("text is limited in characters, kept as typed, and needed in a post without other content", async ({ ana }) => {
    const { id, text } = await createPost(ana, { text: ` <b>';${"🏃".repeat(495)}\n` });
    expect(text).toBe(`<b>';${"🏃".repeat(495)}`);
    for (const fields of [{ text: "a".repeat(501) }, { text: " \n" }, { photoKeys: ["a", "b", "c", "d", "e"] }]) {
        await expect(createPost(ana, fields)).rejects.toThrow("status=400");
    }
    const responses = await Promise.all(
        ["🚴".repeat(300), "a".repeat(301), " "].map((text) => sendComment(ana, id, text)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 400, 400]);
});

test("a repeated id posts once with the last content, and never replaces another athlete's", async ({ ana, ben }) => {
    const id = randomUUID();
    const photoKeys = [await uploadLandscape(ana), await uploadLandscape(ana)];
    await Promise.all([1, 2, 3].map(() => createPost(ana, { id, photoKeys })));
    await createPost(ana, { id, text: "Edited", photoKeys: photoKeys.reverse() });
    await expect(createPost(ben, { id })).rejects.toThrow("status=404");

    const commentId = randomUUID();
    await Promise.all([1, 2, 3].map(() => sendComment(ben, id, "Nice", commentId)));
    expect((await sendComment(ana, id, "Replaced", commentId)).status).toBe(404);
    expect(await readFeed(ben)).toMatchObject([{ kind: "photo", text: "Edited", photoKeys, commentCount: 1 }]);
    expect(await readComments(ana, id)).toMatchObject([{ text: "Nice", author: { displayName: "Ben" } }]);
});

test("paging returns each post once, also with equal times and a post that arrives meanwhile", async ({
    ana,
    backend,
}) => {
    const posts = await Promise.all(Array.from({ length: 15 }, () => createPost(ana)));
    await backend.database
        .updateTable("posts")
        .set({ createdAt: new Date(startTimeMs) })
        .execute();
    const firstPage = await ana.call("listPosts", { query: {} });
    const newPost = await createPost(ana);
    const secondPage = await ana.call("listPosts", { query: { cursor: firstPage.nextCursor! } });

    const pagedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(pagedIds.reverse()).toEqual(posts.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
    expect((await readFeed(ana))[0]).toEqual(newPost);
});

test("an athlete's like counts once and can be taken back", async ({ ana, ben }) => {
    const { id } = await createPost(ana);
    const setLike = (isLiked: boolean) => ben.call("setPostLike", { params: { id }, body: { isLiked } });
    await Promise.all([setLike(true), setLike(true)]);
    expect(await readFeed(ben)).toMatchObject([{ likeCount: 1, isLiked: true }]);
    expect(await readFeed(ana)).toMatchObject([{ likeCount: 1, isLiked: false }]);
    await setLike(false);
    expect(await readFeed(ben)).toMatchObject([{ likeCount: 0, isLiked: false }]);
});

test("only its author can delete a post or a comment", async ({ ana, ben }) => {
    const { id } = await createPost(ana);
    const commentId = randomUUID();
    await sendComment(ben, id, "Nice", commentId);
    expect((await ana.send("deleteComment", { params: { id: commentId } })).status).toBe(404);
    expect((await ben.send("deletePost", { params: { id } })).status).toBe(404);
    await ben.call("deleteComment", { params: { id: commentId } });
    expect(await readComments(ana, id)).toEqual([]);
    expect(await readFeed(ana)).toMatchObject([{ commentCount: 0 }]);
    await ana.call("deletePost", { params: { id } });
    await expectPostUnavailable(ben, id);
});

test("a report hides a post from its reporter, and reports by three athletes from everyone", async ({
    ana,
    ben,
    backend,
}) => {
    const [chloe, daniel, emi] = await Promise.all(
        ["Chloé", "Daniel", "Emi"].map((name) => signInAthlete(backend, name)),
    );
    const { id } = await createPost(ana);
    const sendReport = (athlete: TestAthlete) => athlete.send("reportPost", { params: { id } });
    expect((await sendReport(ana)).status).toBe(422);
    await Promise.all([ben, ben, ben, chloe!].map(sendReport));
    await expectPostUnavailable(ben, id);
    expect(await readFeed(emi!)).toMatchObject([{ isHidden: false }]);

    await sendReport(daniel!);
    await createPost(ana, { id });
    await expectPostUnavailable(emi!, id);
    expect(await readFeed(ana)).toMatchObject([{ isHidden: true }]);
});

test("a block hides posts and comments in both directions until it is removed", async ({ ana, ben, backend }) => {
    const chloe = await signInAthlete(backend, "Chloé");
    const [anaPost, benPost, chloePost] = [await createPost(ana), await createPost(ben), await createPost(chloe)];
    await sendComment(ben, chloePost.id, "Nice");
    await ana.call("blockAthlete", { params: { id: ben.id } });

    await expectPostUnavailable(ana, benPost.id);
    await expectPostUnavailable(ben, anaPost.id);
    expect(await readComments(ana, chloePost.id)).toEqual([]);
    expect(await readComments(chloe, chloePost.id)).toHaveLength(1);

    await ana.call("unblockAthlete", { params: { id: ben.id } });
    expect(await readFeed(ana)).toHaveLength(3);
});
