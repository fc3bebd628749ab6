import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { describeDuelInvite } from "../../../services/racing/raceText";
import { useCachedDuels, useIsRaceRecording } from "../../../store/racing.store";

/** Shows what arrives while the app is open: a duel invite, the start of a duel, and a lost segment. */
export function PushHost(): ReactNode {
    const { t } = useTranslation();
    const { racing, adapters } = useServices();
    const navigation = useAppNavigation();
    const isRacing = useIsRaceRecording();
    const [seenInviteIds, setSeenInviteIds] = useState<string[]>([]);
    const invite = useCachedDuels().find(
        ({ id, status, isInviter }) => status === "invited" && !isInviter && !seenInviteIds.includes(id),
    );

    useEffect(() => {
        const subscriptions = [
            racing.tracker.store.subscribe(({ race }) => {
                if (race?.kind === "duel" && race.startTimeMs > adapters.clock.now())
                    navigation.navigate("Duel", { duelId: String(race.sourceId) }, { pop: true });
            }),
            racing.inbox.store.subscribe(({ notices: [notice] }, previous) => {
                if (notice && !previous.notices.includes(notice)) Toast.show({ type: "error", text1: notice.text });
            }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [racing, adapters, navigation]);

    if (!invite || isRacing) return null;
    const { title, body } = describeDuelInvite(invite);
    const markInviteSeen = (): void => setSeenInviteIds([...seenInviteIds, invite.id]);
    return (
        <ConfirmDialog
            title={title}
            message={body}
            confirmLabel={t("duels.invite.view")}
            dismissLabel={t("duels.invite.later")}
            onDismiss={markInviteSeen}
            onConfirm={() => {
                markInviteSeen();
                navigation.navigate("Duel", { duelId: invite.id });
            }}
        />
    );
}
