import type { TestAthlete } from "./testClient";

export async function makeFriends(sender: TestAthlete, recipient: TestAthlete): Promise<void> {
    await sender.call("sendFriendRequest", { params: { id: recipient.id } });
    await recipient.call("acceptFriendRequest", { params: { id: sender.id } });
}
