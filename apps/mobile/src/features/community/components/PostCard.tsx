import type { Post } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { AuthorRow } from "./AuthorRow";
import { PostedActivityView } from "./PostedActivityView";
import { PostPhotos } from "./PostPhotos";
import { PostReactions } from "./PostReactions";
import { WinChip } from "./WinChip";

const MAX_FEED_LINE_COUNT = 12;

type Props = {
    post: Post;
    onOpenMenu(): void;
    /** Absent on the post's own screen. */
    onOpen?: () => void;
};

export function PostCard({ post, onOpenMenu, onOpen }: Props): ReactNode {
    const { t } = useTranslation();
    const body = (post.text !== "" || post.activity) && (
        <Column>
            {post.text !== "" && <AppText numberOfLines={onOpen && MAX_FEED_LINE_COUNT}>{post.text}</AppText>}
            {post.activity && <PostedActivityView activity={post.activity} hasMap={!onOpen} />}
        </Column>
    );
    return (
        <ContentCard testID="post">
            <AuthorRow item={post} onOpenMenu={onOpenMenu} />
            {post.isHidden && <NoticeBanner icon="eye-off-outline" message={t("community.hiddenNotice")} />}
            {post.kind === "win" && <WinChip duelDistanceM={post.duelDistanceM} />}
            {body && onOpen ? <Touchable onPress={onOpen}>{body}</Touchable> : body}
            {post.photoKeys.length > 0 && <PostPhotos photoKeys={post.photoKeys} />}
            <PostReactions post={post} onOpenComments={onOpen} />
        </ContentCard>
    );
}
