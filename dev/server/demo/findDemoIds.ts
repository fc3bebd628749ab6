import { TOWN_CENTER } from "../../shared/demoTown";
import type { TestAthlete } from "../testClient";

export type DemoIds = Record<
    "activity" | "order" | "product" | "segment" | "duel" | "event" | "post" | "friend",
    string
>;

function getFirstId(rows: { id: string }[]): string {
    if (!rows[0]) throw new Error("a list of the demo athlete is empty");
    return rows[0].id;
}

/** Returns one id of each kind from the demo data. Where a kind has owners, it is one of `athlete`'s. */
export async function findDemoIds(athlete: TestAthlete): Promise<DemoIds> {
    const firstPage = { query: {} };
    const { items: posts } = await athlete.call("listPosts", firstPage);
    return {
        activity: getFirstId(
            (await athlete.call("listActivityChanges", { query: { afterChangeNumber: 0 } })).activities,
        ),
        order: getFirstId((await athlete.call("listOrders", firstPage)).items),
        product: getFirstId((await athlete.call("listProducts", { query: { currency: athlete.currency } })).items),
        segment: getFirstId(await athlete.call("listNearbySegments", { query: TOWN_CENTER })),
        duel: getFirstId((await athlete.call("listPastDuels", firstPage)).items),
        event: getFirstId((await athlete.call("listEvents", firstPage)).items),
        post: getFirstId(posts.filter((post) => post.author.id === athlete.id)),
        friend: getFirstId((await athlete.call("listFriends", firstPage)).items),
    };
}
