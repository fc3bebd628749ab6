import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS, type ActivityType } from "@lapwing/core";
import type { LandscapeName } from "../../shared/demoLandscapes";
import type { TestAthlete } from "../testClient";
import { uploadLandscape } from "../testPhotos";
import type { DemoWorld } from "./demoWorld";

type FirstName = "Ana" | "Ben" | "Chloé" | "Daniel" | "Emi" | "Farid";

type DemoPost = {
    author: FirstName;
    ageHours: number;
    text: string;
    /** Links the author's last activity of this type before the post. */
    activityType?: ActivityType;
    photos?: LandscapeName[];
    isWin?: boolean;
    likes: FirstName[];
    comments?: [FirstName, string][];
};

const COMMENT_INTERVAL_MS = 14 * MINUTE_MS;

const DEMO_POSTS: DemoPost[] = [
    {
        author: "Chloé",
        ageHours: 1,
        text: "This is why the alarm goes off at six. Had the whole lake to myself.",
        photos: ["Sunrise lake"],
        likes: ["Ben", "Daniel", "Emi", "Farid"],
        comments: [
            ["Emi", "Beautiful! Is the path on the east side open again?"],
            ["Chloé", "Yes, since Monday. A bit muddy after the bridge."],
        ],
    },
    {
        author: "Ben",
        ageHours: 3,
        text: "Headwind all the way out, and somehow all the way back too.",
        activityType: "ride",
        likes: ["Ana", "Chloé", "Daniel"],
        comments: [["Daniel", "The ring road never disappoints. Same again on Saturday?"]],
    },
    {
        author: "Emi",
        ageHours: 7,
        text: "Finally beat my ghost. It only took five tries!",
        activityType: "run",
        isWin: true,
        likes: ["Ana", "Ben", "Chloé", "Daniel", "Farid"],
        comments: [
            ["Ana", "Brilliant, Emi! Duel next week?"],
            ["Emi", "You're on."],
        ],
    },
    {
        author: "Daniel",
        ageHours: 20,
        text: "Three days in the hills: two passes, one puncture and far too much cake.",
        photos: ["Evening pass", "Country road", "Autumn lane"],
        likes: ["Ben", "Emi"],
        comments: [["Farid", "There is no such thing as too much cake."]],
    },
    {
        author: "Ana",
        ageHours: 30,
        text: "Kept it easy and still felt quicker than last month. The plan is working.",
        activityType: "run",
        likes: ["Ben", "Chloé", "Emi"],
        comments: [["Ben", "That's your easy pace now?"]],
    },
    {
        author: "Farid",
        ageHours: 55,
        text: "First run back after the cold. Slow, foggy and wonderful.",
        activityType: "run",
        photos: ["Misty forest"],
        likes: ["Chloé"],
    },
];

function findAthlete({ demoAthlete, otherAthletes }: DemoWorld, firstName: FirstName): TestAthlete {
    return otherAthletes.find(({ displayName }) => displayName.startsWith(firstName)) ?? demoAthlete;
}

async function seedPost(world: DemoWorld, post: DemoPost): Promise<void> {
    const { database, clock } = world.backend;
    const { text, activityType, photos = [], comments = [] } = post;
    const setCreationTime = (table: "posts" | "comments", id: string, timeMs: number): Promise<unknown> =>
        database
            .updateTable(table)
            .set({ createdAt: new Date(timeMs) })
            .where("id", "=", id)
            .execute();
    const author = findAthlete(world, post.author);
    const createdAtMs = clock.now() - post.ageHours * HOUR_MS;
    const activity =
        activityType &&
        (await database
            .selectFrom("activities")
            .select("id")
            .where("userId", "=", author.id)
            .where("type", "=", activityType)
            .where("endedAt", "<", new Date(createdAtMs))
            .orderBy("startedAt", "desc")
            .executeTakeFirst());
    const photoKeys = await Promise.all(photos.map((name) => uploadLandscape(author, name)));
    const { id } = await author.call("createPost", {
        body: {
            id: randomUUID(),
            text,
            photoKeys,
            activityId: activity?.id,
            win: post.isWin ? { duelId: null } : null,
        },
    });
    await setCreationTime("posts", id, createdAtMs);

    for (const name of post.likes) {
        await findAthlete(world, name).call("setPostLike", { params: { id }, body: { isLiked: true } });
    }
    for (const [index, [name, commentText]] of comments.entries()) {
        const body = { id: randomUUID(), text: commentText };
        await findAthlete(world, name).call("createComment", { params: { id }, body });
        await setCreationTime("comments", body.id, createdAtMs + (index + 1) * COMMENT_INTERVAL_MS);
    }
}

export async function seedPosts(world: DemoWorld): Promise<void> {
    for (const post of DEMO_POSTS) await seedPost(world, post);
}
