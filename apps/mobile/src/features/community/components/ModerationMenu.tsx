import type { Post, PostComment } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/AppIcon";
import { BottomSheet } from "../../../components/BottomSheet";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useModeration, type ModerationRoute } from "../../../hooks/community/useModeration";
import { showToast } from "../../../hooks/feedback";
import { useProfile } from "../../../store/session.store";

const ACTION_ICONS = {
    deletePost: "trash-can-outline",
    deleteComment: "trash-can-outline",
    reportPost: "flag-outline",
    blockAthlete: "account-cancel-outline",
} satisfies Partial<Record<ModerationRoute, IconName>>;
type MenuAction = keyof typeof ACTION_ICONS;

const MENU_ACTIONS = {
    post: { own: ["deletePost"], other: ["reportPost", "blockAthlete"] },
    comment: { own: ["deleteComment"], other: ["blockAthlete"] },
} as const;

type Props = {
    item: Post | PostComment;
    onClose(): void;
    /** Every action removes `item` from the athlete's view. */
    onRemoved?(action: MenuAction): void;
};

export function ModerationMenu({ item, onClose, onRemoved }: Props): ReactNode {
    const { t } = useTranslation();
    const [chosenAction, setChosenAction] = useState<MenuAction | null>(null);
    const itemType = "kind" in item ? "post" : "comment";
    const actions = MENU_ACTIONS[itemType][item.author.id === useProfile().id ? "own" : "other"];
    const name = item.author.displayName;
    const moderation = useModeration((action: MenuAction) => {
        showToast(t(`community.menu.${action}.done`, { name }));
        onClose();
        onRemoved?.(action);
    });

    if (chosenAction) {
        const id = chosenAction === "blockAthlete" ? item.author.id : item.id;
        return (
            <ConfirmDialog
                title={t(`community.menu.${chosenAction}.title`, { name })}
                message={t(`community.menu.${chosenAction}.message`, { name })}
                confirmLabel={t(`community.menu.${chosenAction}.label`)}
                isDestructive
                isLoading={moderation.isPending}
                onConfirm={() => moderation.mutate({ routeName: chosenAction, id })}
                onDismiss={onClose}
            />
        );
    }
    return (
        <BottomSheet title={t(`community.menu.title.${itemType}`)} onClose={onClose}>
            {actions.map((action) => (
                <ListRow
                    key={action}
                    leading={<IconTile icon={ACTION_ICONS[action]} tone="danger" />}
                    title={t(`community.menu.${action}.label`)}
                    onPress={() => setChosenAction(action)}
                />
            ))}
        </BottomSheet>
    );
}
