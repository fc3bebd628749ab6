import {
    LEADERBOARD_PERIODS,
    LEADERBOARD_SCOPES,
    type LeaderboardPeriod,
    type LeaderboardScope,
    type XpLeaderboard,
} from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AsyncContent } from "../../../components/AsyncContent";
import { ChipGroup } from "../../../components/ChipGroup";
import { EmptyState } from "../../../components/EmptyState";
import { RankRow } from "../../../components/RankRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useLeaderboard } from "../../../hooks/leaderboards/useLeaderboard";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { useProfile } from "../../../store/session.store";

/** The rows that a small phone shows without scrolling. An own rank below them is pinned in the footer. */
const VISIBLE_ROW_COUNT = 5;

export function LeaderboardsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [period, setPeriod] = useState<LeaderboardPeriod>("week");
    const [scope, setScope] = useState<LeaderboardScope>("all");
    const query = useLeaderboard(period, scope);
    const ownId = useProfile().id;
    const isOwnRowInView = query.data?.entries.slice(0, VISIBLE_ROW_COUNT).some(({ athlete }) => athlete.id === ownId);
    return (
        <ScreenContainer isRefreshable footer={query.data && !isOwnRowInView && <XpRankRow {...query.data.ownEntry} />}>
            <ChipGroup
                layout="fill"
                label={t("leaderboards.periodLabel")}
                options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`leaderboards.periods.${value}`) }))}
                value={period}
                onChange={setPeriod}
            />
            <ChipGroup
                label={t("leaderboards.scopeLabel")}
                options={LEADERBOARD_SCOPES.map((value) => ({
                    value,
                    label: t(`leaderboards.scopes.${value}`),
                    icon: value === "all" ? "earth" : "account-multiple",
                }))}
                value={scope}
                onChange={setScope}
            />
            <AsyncContent query={query}>
                {({ entries }) =>
                    entries.length > 0 ? (
                        entries.map((entry) => <XpRankRow key={entry.athlete.id} {...entry} />)
                    ) : (
                        <EmptyState
                            icon="podium"
                            title={t("leaderboards.emptyTitle")}
                            message={t("leaderboards.emptyMessage")}
                        />
                    )
                }
            </AsyncContent>
            {scope === "friends" && query.data && (
                <AppButton
                    label={t("leaderboards.findFriends")}
                    icon="account-plus-outline"
                    variant="text"
                    onPress={() => navigation.navigate("Friends")}
                />
            )}
        </ScreenContainer>
    );
}

function XpRankRow({ rank, athlete, xp }: XpLeaderboard["ownEntry"]): ReactNode {
    const { t } = useTranslation();
    const value = t("progress.xp", { xp: useFormatter().formatNumber(xp) });
    const isBoardEmpty = rank === 1 && xp === 0;
    return (
        <RankRow
            rank={isBoardEmpty ? null : rank}
            athlete={athlete}
            value={value}
            isOwn={athlete.id === useProfile().id}
        />
    );
}
