import type { XpEntry } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatGainedXp, getQuestName, POWER_UP_ICONS } from "../progressLabels";

const SOURCE_ICONS: Record<XpEntry["source"], IconName> = {
    distance: "map-marker-distance",
    challenge: "flag-checkered",
    quest: "target",
    doubleXp: POWER_UP_ICONS.doubleXp,
};

type Props = { entry: XpEntry };

export function XpEntryRow({ entry }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const sourceLabel = t(`progress.rewards.sources.${entry.source}`);
    let name: string | undefined;
    if (entry.source === "challenge") name = entry.title;
    if (entry.source === "quest") name = getQuestName(formatter, entry.code);
    return (
        <ListRow
            icon={SOURCE_ICONS[entry.source]}
            title={name ?? sourceLabel}
            subtitle={name && sourceLabel}
            trailing={
                <AppText variant="strong" color="primary">
                    {formatGainedXp(formatter, entry.xp)}
                </AppText>
            }
        />
    );
}
