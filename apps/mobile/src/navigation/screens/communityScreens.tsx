import { ComposerScreen } from "../../features/community/screens/ComposerScreen";
import { PhotoScreen } from "../../features/community/screens/PhotoScreen";
import { PostScreen } from "../../features/community/screens/PostScreen";
import { defineScreen } from "../defineScreen";

export const communityScreens = {
    Composer: defineScreen(ComposerScreen, "community.newPost"),
    Post: defineScreen(PostScreen, "community.post"),
    Photo: defineScreen(PhotoScreen, "community.photo"),
};
