import { DUEL_DISTANCES_M, type DuelDistanceM } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useFriends } from "../../../hooks/friends/useFriends";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useUserPreferences } from "../../../store/preferences.store";
import { useIsSocketConnected } from "../../../store/racing.store";
import { CourseDistanceChoice } from "../../race/components/CourseDistanceChoice";
import { RaceStartButton } from "../../race/components/RaceStartButton";
import { ActivityTypeChoice } from "../../recording/components/ActivityTypeChoice";
import { LocationGate } from "../../recording/components/LocationGate";
import { ConnectionBanner } from "../components/ConnectionBanner";
import { FriendOption } from "../components/FriendOption";

export function NewDuelScreen(): ReactNode {
    const { t } = useTranslation();
    const { duels } = useServices().racing;
    const navigation = useAppNavigation();
    const friends = useFriends();
    const isConnected = useIsSocketConnected();
    const [type, setType] = useState(useUserPreferences().lastActivityType);
    const [distanceM, setDistanceM] = useState<DuelDistanceM>(DUEL_DISTANCES_M[0]);
    const [friendId, setFriendId] = useState<string | null>(null);

    async function sendInvite(): Promise<void> {
        if (!friendId) return;
        const { duel, isFriendOnline } = await duels.inviteFriend({ friendId, type, distanceM });
        navigation.replace("Duel", { duelId: duel.id, isFriendOffline: !isFriendOnline });
    }

    return (
        <LocationGate>
            <ScreenContainer
                hasOwnScrolling
                footer={
                    <RaceStartButton
                        label={t("duels.sendInvite")}
                        icon="send"
                        type={type}
                        isDisabled={!friendId || !isConnected}
                        onStart={sendInvite}
                    />
                }
            >
                <PagedList
                    query={friends}
                    items={friends.data}
                    getKey={({ id }) => id}
                    header={
                        <>
                            <ConnectionBanner />
                            <ActivityTypeChoice value={type} onChange={setType} />
                            <CourseDistanceChoice
                                distancesM={DUEL_DISTANCES_M}
                                value={distanceM}
                                onChange={setDistanceM}
                            />
                            <AppText role="heading" variant="cardTitle">
                                {t("duels.opponent")}
                            </AppText>
                        </>
                    }
                    renderItem={(friend) => (
                        <FriendOption
                            friend={friend}
                            isSelected={friend.id === friendId}
                            onPress={() => setFriendId(friend.id)}
                        />
                    )}
                    empty={{
                        icon: "account-plus-outline",
                        title: t("duels.noFriendsTitle"),
                        message: t("duels.noFriendsMessage"),
                        action: { label: t("duels.noFriendsAction"), onPress: () => navigation.navigate("Friends") },
                    }}
                />
            </ScreenContainer>
        </LocationGate>
    );
}
