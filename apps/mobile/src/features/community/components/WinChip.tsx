import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";

type Props = { duelDistanceM: number | null };

export function WinChip({ duelDistanceM }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const distance = duelDistanceM && formatter.formatDistance(duelDistanceM, formatter.units === "km" ? 0 : 1);
    const label = distance ? t("community.duelWin", { distance: joinQuantity(distance) }) : t("community.win");
    return <StatusChip icon="trophy" tone="live" label={label} />;
}
