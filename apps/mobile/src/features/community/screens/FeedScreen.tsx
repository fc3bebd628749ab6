import type { Post } from "@lapwing/core";
import { useCallback, useLayoutEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column, Row } from "../../../components/Stack";
import { useFeed } from "../../../hooks/community/usePosts";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useLastPublishedPostId } from "../../../store/community.store";
import { useProfile } from "../../../store/session.store";
import { ModerationMenu } from "../components/ModerationMenu";
import { PostCard } from "../components/PostCard";

export function FeedScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const profile = useProfile();
    const query = useFeed();
    const [menuPost, setMenuPost] = useState<Post | null>(null);
    const openComposer = useCallback(() => navigation.navigate("Composer", {}), [navigation]);

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <IconAction icon="square-edit-outline" label={t("community.newPost")} onPress={openComposer} />
            ),
        });
    }, [navigation, openComposer, t]);

    const prompt = (
        <ContentCard onPress={openComposer}>
            <Row>
                <AthleteAvatar athlete={profile} />
                <Column isFlexible>
                    <AppText color="secondaryText">{t("community.prompt")}</AppText>
                </Column>
                <AppIcon name="image-plus" color="primary" />
            </Row>
        </ContentCard>
    );
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                // Mounting the list again scrolls it to the top, where the new post is.
                key={useLastPublishedPostId()}
                query={query}
                items={query.data}
                getKey={(post) => post.id}
                getItemType={(post) => post.kind}
                renderItem={(post) => (
                    <PostCard
                        post={post}
                        onOpenMenu={() => setMenuPost(post)}
                        onOpen={() => navigation.navigate("Post", { postId: post.id })}
                    />
                )}
                header={query.data?.length ? prompt : null}
                empty={{
                    icon: "account-group",
                    title: t("community.emptyTitle"),
                    message: t("community.emptyMessage"),
                    action: { label: t("community.emptyAction"), onPress: openComposer },
                }}
            />
            {menuPost && <ModerationMenu item={menuPost} onClose={() => setMenuPost(null)} />}
        </ScreenContainer>
    );
}
