import {
    DOUBLE_XP_DURATION_MS,
    HOUR_MS,
    MAX_SHIELDED_DAY_COUNT,
    MINUTE_MS,
    POWER_UP_KINDS,
    type AthleteProgress,
} from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useActivateDoubleXp } from "../../../hooks/progress/useProgress";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { POWER_UP_ICONS } from "../../progress/progressLabels";

const HINT_VALUES = { hourCount: DOUBLE_XP_DURATION_MS / HOUR_MS, dayCount: MAX_SHIELDED_DAY_COUNT };

type Props = { progress: AthleteProgress };

export function PowerUpsSection({ progress: { powerUpCounts, doubleXpExpiresAtMs } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const activation = useActivateDoubleXp();
    const nowMs = useNow(MINUTE_MS);
    const isDoubleXpActive = doubleXpExpiresAtMs !== null && doubleXpExpiresAtMs > nowMs;
    return (
        <ContentCard title={t("progress.powerUps.title")} subtitle={t("progress.powerUps.subtitle")}>
            {POWER_UP_KINDS.map((kind) => (
                <ListRow
                    key={kind}
                    leading={<IconTile icon={POWER_UP_ICONS[kind]} tone="live" />}
                    title={t(`progress.powerUps.names.${kind}`)}
                    subtitle={t(`progress.powerUps.${kind}Hint`, HINT_VALUES)}
                    trailing={
                        <AppText
                            testID={`power-up-${kind}`}
                            variant="cardTitle"
                            color={powerUpCounts[kind] > 0 ? "text" : "secondaryText"}
                        >
                            {t("progress.powerUps.heldCount", { count: powerUpCounts[kind] })}
                        </AppText>
                    }
                />
            ))}
            {isDoubleXpActive && (
                <NoticeBanner
                    tone="primary"
                    icon={POWER_UP_ICONS.doubleXp}
                    message={t("progress.powerUps.activeUntil", {
                        time: formatter.formatDate(doubleXpExpiresAtMs, "dateTime"),
                    })}
                />
            )}
            {!isDoubleXpActive && powerUpCounts.doubleXp > 0 && (
                <AppButton
                    label={t("progress.powerUps.activate")}
                    icon={POWER_UP_ICONS.doubleXp}
                    variant="outlined"
                    isLoading={activation.isPending}
                    onPress={() => activation.mutate({})}
                />
            )}
        </ContentCard>
    );
}
