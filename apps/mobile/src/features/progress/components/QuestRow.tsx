import { QUESTS, type QuestCode } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column, Row } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatGainedXp, formatTargetDistance, getQuestName } from "../progressLabels";

type Props = { code: QuestCode; progress: number };

export function QuestRow({ code, progress }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { goal, target, xp, powerUp } = QUESTS[code];
    const name = getQuestName(formatter, code);
    const value = Math.min(progress, target);
    const fractionParts =
        goal === "distance"
            ? { value: formatter.formatDistance(value).value, total: formatTargetDistance(formatter, target) }
            : { value: formatter.formatNumber(value), total: formatter.formatNumber(target) };
    return (
        <Column testID={`quest-${code}`} gap="tiny">
            <Row gap="small">
                <Column isFlexible>
                    <AppText variant="strong">{name}</AppText>
                </Column>
                {progress >= target ? (
                    <StatusChip label={t("progress.quests.done")} icon="check" tone="primary" />
                ) : (
                    <StatusChip label={formatGainedXp(formatter, xp)} />
                )}
            </Row>
            <ProgressBar label={name} fraction={progress / target} />
            <Row isWrapping gap="tiny" style={styles.captions}>
                <AppText variant="caption" color="secondaryText">
                    {t("progress.fraction", fractionParts)}
                </AppText>
                {powerUp && (
                    <AppText variant="caption" color="secondaryText">
                        {t("progress.quests.bonus", { name: t(`progress.powerUps.names.${powerUp}`) })}
                    </AppText>
                )}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({ captions: { justifyContent: "space-between" } });
