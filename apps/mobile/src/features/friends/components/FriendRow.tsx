import type { RelatedAthlete } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Stack";
import { useFriendshipMutation } from "../../../hooks/friends/useFriends";

type Props = { athlete: RelatedAthlete };

/** An athlete with the actions that the relation allows. It has state, so a recycling list must give it a `key`. */
export function FriendRow({ athlete }: Props): ReactNode {
    const { t } = useTranslation();
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const request = useFriendshipMutation("sendFriendRequest");
    const acceptance = useFriendshipMutation("acceptFriendRequest");
    const removal = useFriendshipMutation("removeFriend");
    const { id, relation, displayName: name } = athlete;
    const input = { params: { id } };

    const trailingControls: Record<RelatedAthlete["relation"], ReactNode> = {
        none: (
            <AppButton
                label={t("friends.add")}
                accessibilityLabel={t("friends.addLabel", { name })}
                size="compact"
                isLoading={request.isPending}
                onPress={() => request.mutate(input)}
            />
        ),
        requestSent: (
            <IconAction
                icon="close"
                color="secondaryText"
                label={t("friends.withdrawLabel", { name })}
                isDisabled={removal.isPending}
                onPress={() => removal.mutate(input)}
            />
        ),
        requestReceived: null,
        friend: (
            <IconAction
                icon="account-remove-outline"
                color="secondaryText"
                label={t("friends.removeLabel", { name })}
                isDisabled={removal.isPending}
                onPress={() => setIsConfirmingRemoval(true)}
            />
        ),
    };

    return (
        <ContentCard testID="friend-row">
            <ListRow
                leading={<AthleteAvatar athlete={athlete} />}
                title={name}
                subtitle={relation === "none" ? undefined : t(`friends.relations.${relation}`)}
                trailing={trailingControls[relation]}
            />
            {relation === "requestReceived" && (
                <Row gap="small">
                    <AppButton
                        label={t("friends.decline")}
                        accessibilityLabel={t("friends.declineLabel", { name })}
                        variant="outlined"
                        size="compact"
                        isFlexible
                        isLoading={removal.isPending}
                        onPress={() => removal.mutate(input)}
                    />
                    <AppButton
                        label={t("friends.accept")}
                        accessibilityLabel={t("friends.acceptLabel", { name })}
                        size="compact"
                        isFlexible
                        isLoading={acceptance.isPending}
                        onPress={() => acceptance.mutate(input)}
                    />
                </Row>
            )}
            {isConfirmingRemoval && (
                <ConfirmDialog
                    title={t("friends.removeTitle", { name })}
                    message={t("friends.removeMessage")}
                    confirmLabel={t("common.remove")}
                    isDestructive
                    onConfirm={() => {
                        setIsConfirmingRemoval(false);
                        removal.mutate(input);
                    }}
                    onDismiss={() => setIsConfirmingRemoval(false)}
                />
            )}
        </ContentCard>
    );
}
