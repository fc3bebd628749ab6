import type { Post } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Stack";
import { useToggleLike } from "../../../hooks/community/usePosts";
import { useFormatter } from "../../../hooks/useFormatter";
import { SPACING } from "../../../theme/tokens";

type Props = { post: Post; onOpenComments?: () => void };

export function PostReactions({ post, onOpenComments }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const toggleLike = useToggleLike();
    const { isLiked, likeCount, commentCount } = post;
    const commentCountText = t("community.comments.count", { count: commentCount });
    return (
        <Row gap="tiny" isWrapping style={styles.row}>
            <AppButton
                variant="text"
                size="compact"
                icon={isLiked ? "heart" : "heart-outline"}
                tone={isLiked ? "live" : "primary"}
                label={likeCount > 0 ? formatter.formatNumber(likeCount) : t("community.like")}
                accessibilityLabel={t(isLiked ? "community.unlikeLabel" : "community.likeLabel", { count: likeCount })}
                onPress={() => toggleLike.mutate(post)}
            />
            {onOpenComments ? (
                <AppButton
                    variant="text"
                    size="compact"
                    icon="comment-outline"
                    label={commentCount > 0 ? formatter.formatNumber(commentCount) : t("community.comments.action")}
                    accessibilityLabel={commentCountText}
                    onPress={onOpenComments}
                />
            ) : (
                commentCount > 0 && <AppText color="secondaryText">{commentCountText}</AppText>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.gap, marginVertical: -SPACING.small } });
