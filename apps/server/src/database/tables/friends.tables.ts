export type FriendsTables = {
    friendships: { userId: string; friendId: string; status: "pending" | "accepted" };
    blocks: { userId: string; blockedUserId: string };
};
