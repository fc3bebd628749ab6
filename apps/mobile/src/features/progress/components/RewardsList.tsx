import { sumXp, type ActivityRewards } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { StatFigure } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { POWER_UP_ICONS } from "../progressLabels";
import { BadgeMedal } from "./BadgeMedal";
import { XpEntryRow } from "./XpEntryRow";

type Props = { rewards: ActivityRewards };

export function RewardsList({ rewards: { entries, badgeCodes, powerUps, planSession } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    return (
        <>
            <StatFigure
                label={t("progress.rewards.total")}
                value={formatter.formatNumber(sumXp(entries))}
                variant="display"
            />
            {entries.map((entry, index) => (
                <XpEntryRow key={index} entry={entry} />
            ))}
            {planSession && (
                <ListRow
                    icon="calendar-check"
                    title={t(`plans.${planSession.code}.name`)}
                    subtitle={t("progress.rewards.planSession", { number: planSession.index + 1 })}
                />
            )}
            {badgeCodes.map((code) => (
                <ListRow
                    key={code}
                    leading={<BadgeMedal code={code} isEarned size={40} />}
                    title={t(`progress.badges.${code}.name`)}
                    subtitle={t("progress.rewards.badge")}
                />
            ))}
            {powerUps.map(({ kind, level }) => (
                <ListRow
                    key={`${kind}:${level}`}
                    leading={<IconTile icon={POWER_UP_ICONS[kind]} tone="live" />}
                    title={t(`progress.powerUps.names.${kind}`)}
                    subtitle={
                        level === null
                            ? t("progress.rewards.questPowerUp")
                            : t("progress.rewards.levelPowerUp", { level })
                    }
                />
            ))}
        </>
    );
}
