import { SECOND_MS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Row } from "../../../components/Stack";
import { StatGrid } from "../../../components/StatTile";
import { useAction } from "../../../hooks/useAction";
import { useNow } from "../../../hooks/useNow";
import { formatDuration } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";
import { getInviteExpiryTimeMs, type CachedDuel } from "../../../services/racing/DuelCache";
import { formatCourse } from "../../../services/racing/raceText";
import { useIsSocketConnected } from "../../../store/racing.store";
import { useProfile } from "../../../store/session.store";
import { RaceStartButton } from "../../race/components/RaceStartButton";
import { LocationGate, LocationWarning } from "../../recording/components/LocationGate";
import { LiveMapSection } from "../../recording/sections/LiveMapSection";
import { ConnectionBanner } from "../components/ConnectionBanner";

const AVATAR_SIZE = 64;

type Props = { duel: CachedDuel; isFriendOffline?: boolean };

export function DuelInviteSection({ duel, isFriendOffline }: Props): ReactNode {
    const { t } = useTranslation();
    const { duels } = useServices().racing;
    const profile = useProfile();
    const isConnected = useIsSocketConnected();
    const remainingS = Math.max(0, getInviteExpiryTimeMs(duel) - useNow()) / SECOND_MS;
    const decline = useAction(() => duels.declineInvite(duel.id));
    const { isInviter, opponent } = duel;
    const name = opponent.displayName;

    const footer = (
        <>
            {!isInviter && (
                <RaceStartButton
                    label={t("duels.invite.accept")}
                    icon="play"
                    type={duel.type}
                    isDisabled={!isConnected}
                    onStart={() => duels.acceptInvite(duel.id)}
                />
            )}
            <AppButton
                label={t(isInviter ? "duels.invite.withdraw" : "duels.invite.decline")}
                variant="outlined"
                isLoading={decline.isPending}
                onPress={decline.mutate}
            />
        </>
    );
    return (
        <LocationGate isBypassed={isInviter}>
            <ScreenContainer footer={footer}>
                <ConnectionBanner />
                {isFriendOffline && (
                    <NoticeBanner icon="account-clock-outline" message={t("duels.invite.friendOffline", { name })} />
                )}
                <ContentCard>
                    <Row style={styles.avatars}>
                        <AthleteAvatar athlete={profile} size={AVATAR_SIZE} />
                        <AppText variant="cardTitle" color="secondaryText">
                            {t("duels.versus")}
                        </AppText>
                        <AthleteAvatar athlete={opponent} size={AVATAR_SIZE} />
                    </Row>
                    <AppText role="heading" variant="title" isCentered>
                        {t(isInviter ? "duels.invite.waiting" : "duels.invite.received", { name })}
                    </AppText>
                    <AppText color="secondaryText" isCentered>
                        {t(isInviter ? "duels.invite.waitingHint" : "duels.invite.receivedHint")}
                    </AppText>
                </ContentCard>
                <StatGrid
                    stats={[
                        { label: t("duels.invite.course"), value: formatCourse(duel) },
                        { label: t("duels.invite.expiresIn"), value: formatDuration(remainingS) },
                    ]}
                />
                <LocationWarning />
                <LiveMapSection recording={null} guidePolyline={null} />
            </ScreenContainer>
        </LocationGate>
    );
}

const styles = StyleSheet.create({ avatars: { justifyContent: "center" } });
