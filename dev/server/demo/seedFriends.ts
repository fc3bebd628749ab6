import { makeFriends } from "../makeFriends";
import type { DemoWorld } from "./demoWorld";

/** The last of the other athletes has only sent a request. The rest are friends of the demo account. */
export async function seedFriends({ demoAthlete, otherAthletes }: DemoWorld): Promise<void> {
    for (const athlete of otherAthletes.slice(0, -1)) await makeFriends(athlete, demoAthlete);
    await otherAthletes.at(-1)?.call("sendFriendRequest", { params: { id: demoAthlete.id } });
}
