import { commentTextSchema, MAX_COMMENT_LENGTH } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { IconAction } from "../../../components/IconAction";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column, Row } from "../../../components/Stack";
import { TextField } from "../../../components/TextField";
import { useApiMutation } from "../../../hooks/api/useApiMutation";
import { showToast } from "../../../hooks/feedback";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";

const commentFormSchema = z.object({ text: commentTextSchema });

type Props = { postId: string; onSent(): void };

/** Sends one comment, however often it is retried. Mount it again for the next one. */
export function CommentForm({ postId, onSent }: Props): ReactNode {
    const { t } = useTranslation();
    const { system } = useServices().adapters;
    const [id] = useState(() => system.createUuid());
    const createComment = useApiMutation("createComment", {
        invalidates: ["listComments", "getPost", "listPosts"],
        isErrorHandled: true,
        onSuccess() {
            showToast(t("community.comments.sent"));
            onSent();
        },
    });
    const form = useForm({
        schema: commentFormSchema,
        initialValues: { text: "" },
        errorMessages: { text: t("community.comments.invalid", { maxLength: MAX_COMMENT_LENGTH }) },
        onSubmit: ({ text }) => createComment.mutateAsync({ params: { id: postId }, body: { id, text } }),
    });
    const hasText = form.values.text.trim() !== "";
    return (
        <>
            <NoticeBanner message={form.submitError} />
            <Row gap="tiny" style={styles.row}>
                <Column isFlexible>
                    <TextField
                        {...form.getFieldProps("text")}
                        label={t("community.comments.field")}
                        placeholder={t("community.comments.field")}
                        isLabelHidden
                        returnKeyType="send"
                        onSubmitEditing={form.submit}
                    />
                </Column>
                <IconAction
                    icon="send"
                    color="primary"
                    label={t("community.comments.send")}
                    isDisabled={!hasText || form.isSubmitting}
                    onPress={form.submit}
                />
            </Row>
            <DiscardGuard hasDraft={hasText} />
        </>
    );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
