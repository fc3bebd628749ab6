import { getLevelStartXp, type AthleteProgress } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column } from "../../../components/Stack";
import { StatRow } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { POWER_UP_ICONS } from "../../progress/progressLabels";

type Props = { progress: AthleteProgress };

export function LevelSummary({ progress: { xp, level, streak } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const startXp = getLevelStartXp(level);
    const endXp = getLevelStartXp(level + 1);
    const nextLevelLabel = t("progress.nextLevel", { xp: formatter.formatNumber(endXp - xp), level: level + 1 });
    return (
        <>
            <StatRow
                stats={[
                    { label: t("progress.level"), value: formatter.formatNumber(level) },
                    { label: t("progress.totalXp"), value: formatter.formatNumber(xp) },
                    {
                        label: t("progress.streak.title"),
                        value: formatter.formatNumber(streak.dayCount),
                        unit: t("progress.streak.unit", { count: streak.dayCount }),
                    },
                ]}
            />
            <Column gap="tiny">
                <ProgressBar label={nextLevelLabel} fraction={(xp - startXp) / (endXp - startXp)} />
                <AppText aria-hidden variant="caption" color="secondaryText">
                    {nextLevelLabel}
                </AppText>
            </Column>
            <NoticeBanner
                tone="primary"
                icon={streak.state === "shielded" ? POWER_UP_ICONS.streakShield : "fire"}
                message={t(`progress.streak.${streak.state}`)}
            />
        </>
    );
}
