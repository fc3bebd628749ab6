import { SECOND_MS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { Column } from "../../../components/Stack";
import { useNow } from "../../../hooks/useNow";

const RENDER_INTERVAL_MS = 100;

type Props = { startTimeMs: number; children: ReactNode };

/** Counts down to `startTimeMs`, then shows `children`. */
export function RaceCountdown({ startTimeMs, children }: Props): ReactNode {
    const { t } = useTranslation();
    const remainingS = Math.ceil((startTimeMs - useNow(RENDER_INTERVAL_MS)) / SECOND_MS);
    if (remainingS < 0) return children;
    return (
        <ContentCard tone="live">
            <Column gap="none">
                <AppText variant="cardTitle" isCentered>
                    {t("race.getReady")}
                </AppText>
                <AppText variant="hero" color="live" isCentered aria-live="assertive" maxFontSizeMultiplier={1.3}>
                    {remainingS || t("race.go")}
                </AppText>
                <AppText variant="caption" color="secondaryText" isCentered>
                    {t("race.countdownHint")}
                </AppText>
            </Column>
        </ContentCard>
    );
}
