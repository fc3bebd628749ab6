import { SECOND_MS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAction } from "../../../hooks/useAction";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";
import type { CachedDuel } from "../../../services/racing/DuelCache";
import { getFinishProgress } from "../../../services/racing/RaceTracker";
import { useRace, useRaceProgress } from "../../../store/racing.store";
import { GapCard } from "../../race/components/GapCard";
import { LiveRaceContainer } from "../../race/components/LiveRaceContainer";
import { RaceCountdown } from "../../race/components/RaceCountdown";
import { RaceLane } from "../../race/components/RaceLane";
import { ConnectionBanner } from "../components/ConnectionBanner";

type Props = { duel: CachedDuel };

export function LiveDuelSection({ duel }: Props): ReactNode {
    const { t } = useTranslation();
    const { duels } = useServices().racing;
    const race = useRace();
    const progress = useRaceProgress();
    const nowMs = useNow();
    const forfeit = useAction(() => duels.forfeitDuel(duel.id));

    const name = duel.opponent.displayName;
    const startTimeMs = Number(duel.startsAtMs) + duel.clockOffsetMs;
    // The athlete's other phones know only what the server does.
    const localProgress = race?.sourceId === duel.id ? (getFinishProgress(race) ?? progress) : null;
    const ownDistanceM = (localProgress ?? duel.ownProgress).distanceM;
    const opponentDistanceM = duel.opponentProgress.distanceM;
    const footer =
        ownDistanceM < duel.distanceM ? (
            <ConfirmButton
                label={t("duels.giveUp.action")}
                icon="flag-outline"
                variant="outlined"
                isLoading={forfeit.isPending}
                dialog={{
                    title: t("duels.giveUp.title"),
                    message: t("duels.giveUp.message", { name }),
                    confirmLabel: t("duels.giveUp.action"),
                    dismissLabel: t("recording.finishDialog.keepGoing"),
                    isDestructive: true,
                }}
                onConfirm={forfeit.mutate}
            />
        ) : (
            <NoticeBanner tone="primary" icon="flag-checkered" message={t("duels.awaitingResult")} />
        );
    return (
        <LiveRaceContainer footer={footer}>
            <ConnectionBanner isRacing />
            <RaceCountdown startTimeMs={startTimeMs}>
                <GapCard
                    gapM={ownDistanceM - opponentDistanceM}
                    raceSeconds={Math.max(0, nowMs - startTimeMs) / SECOND_MS}
                    remainingM={duel.distanceM - ownDistanceM}
                />
            </RaceCountdown>
            <ContentCard>
                <RaceLane name={t("race.you")} distanceM={ownDistanceM} courseDistanceM={duel.distanceM} isOwn />
                <RaceLane name={name} distanceM={opponentDistanceM} courseDistanceM={duel.distanceM} />
            </ContentCard>
        </LiveRaceContainer>
    );
}
