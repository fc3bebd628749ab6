import type { Post, PostComment } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column } from "../../../components/Stack";
import { useApiQuery } from "../../../hooks/api/useApiQuery";
import { useComments } from "../../../hooks/community/usePosts";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { AuthorRow } from "../components/AuthorRow";
import { CommentForm } from "../components/CommentForm";
import { ModerationMenu } from "../components/ModerationMenu";
import { PostCard } from "../components/PostCard";

type Props = StaticScreenProps<{ postId: string }>;

export function PostScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { postId } = route.params;
    const postQuery = useApiQuery("getPost", { params: { id: postId } });
    const commentsQuery = useComments(postId);
    const [menuItem, setMenuItem] = useState<Post | PostComment | null>(null);
    const [sentCount, setSentCount] = useState(0);
    const form = <CommentForm key={sentCount} postId={postId} onSent={() => setSentCount(sentCount + 1)} />;
    return (
        <ScreenContainer hasOwnScrolling footer={postQuery.data && form}>
            <AsyncContent query={postQuery}>
                {(post) => (
                    <>
                        <PagedList
                            isCompact
                            query={commentsQuery}
                            items={commentsQuery.data}
                            getKey={(comment) => comment.id}
                            header={<PostCard post={post} onOpenMenu={() => setMenuItem(post)} />}
                            renderItem={(comment) => (
                                <ContentCard>
                                    <Column gap="tiny">
                                        <AuthorRow item={comment} onOpenMenu={() => setMenuItem(comment)} />
                                        <AppText>{comment.text}</AppText>
                                    </Column>
                                </ContentCard>
                            )}
                            empty={{
                                icon: "comment-outline",
                                title: t("community.comments.emptyTitle"),
                                message: t("community.comments.emptyMessage"),
                            }}
                        />
                        {menuItem && (
                            <ModerationMenu
                                item={menuItem}
                                onClose={() => setMenuItem(null)}
                                onRemoved={(action) => {
                                    const isPostRemoved =
                                        action !== "deleteComment" && menuItem.author.id === post.author.id;
                                    if (isPostRemoved) navigation.goBack();
                                }}
                            />
                        )}
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
