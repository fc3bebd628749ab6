import type { ActivitySummary } from "@lapwing/core";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppIcon } from "../../../components/AppIcon";
import { ContentCard } from "../../../components/ContentCard";
import { Column } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useOutboxEntry } from "../../../store/outbox.store";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";
import { ActivityRow } from "../../activity/components/ActivityRow";

type Props = { activity: ActivitySummary; onDelete(activity: ActivitySummary): void };

/** A swipe asks to delete and springs back, so a recycled row is never left open. The detail has a Delete button too. */
export function HistoryItem({ activity, onDelete }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const navigation = useAppNavigation();
    const outboxEntry = useOutboxEntry(activity.id);
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The release that ends a swipe can also arrive as a press.
    const isSwipingRef = useRef(false);
    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={() => (
                <Column style={[styles.action, { backgroundColor: colors.danger }]}>
                    <AppIcon name="trash-can-outline" size={28} color="onAccent" />
                </Column>
            )}
            onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
            onSwipeableClose={() => (isSwipingRef.current = false)}
            onSwipeableWillOpen={() => {
                swipeableRef.current?.close();
                onDelete(activity);
            }}
        >
            <ContentCard
                onPress={() => !isSwipingRef.current && navigation.navigate("Activity", { activityId: activity.id })}
            >
                <ActivityRow activity={activity}>
                    {outboxEntry?.operation === "upload" &&
                        (outboxEntry.rejectionReason ? (
                            <StatusChip icon="cloud-alert" tone="live" label={t("history.rejected")} />
                        ) : (
                            <StatusChip icon="cloud-upload-outline" label={t("history.notUploaded")} />
                        ))}
                </ActivityRow>
            </ContentCard>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    action: {
        width: 112,
        margin: SPACING.tiny,
        borderRadius: RADIUS.card,
        alignItems: "center",
        justifyContent: "center",
    },
});
