import { BADGE_CODES, listLockedBadgeCodes, type BadgeCode } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useProgress } from "../../../hooks/progress/useProgress";
import { useFormatter } from "../../../hooks/useFormatter";
import { BadgeMedal } from "../components/BadgeMedal";
import { getBadgeCondition } from "../progressLabels";

export function BadgesScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <ScreenContainer isRefreshable>
            <AsyncContent query={useProgress()}>
                {({ badges }) => (
                    <>
                        {badges.length > 0 && (
                            <ContentCard testID="earned-badges" title={t("progress.badges.earnedTitle")}>
                                {badges.map((badge) => (
                                    <BadgeRow key={badge.code} {...badge} />
                                ))}
                            </ContentCard>
                        )}
                        {badges.length < BADGE_CODES.length && (
                            <ContentCard testID="locked-badges" title={t("progress.badges.lockedTitle")}>
                                {listLockedBadgeCodes(badges).map((code) => (
                                    <BadgeRow key={code} code={code} />
                                ))}
                            </ContentCard>
                        )}
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}

function BadgeRow({ code, earnedAtMs }: { code: BadgeCode; earnedAtMs?: number }): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const isEarned = earnedAtMs !== undefined;
    return (
        <ListRow
            leading={<BadgeMedal code={code} isEarned={isEarned} />}
            title={t(`progress.badges.${code}.name`)}
            subtitle={getBadgeCondition(formatter, code)}
            trailing={!isEarned && <AppIcon name="lock-outline" size={18} color="secondaryText" />}
        >
            {isEarned && (
                <AppText variant="label" color="primary">
                    {t("progress.badges.earnedOn", { date: formatter.formatDate(earnedAtMs, "date") })}
                </AppText>
            )}
        </ListRow>
    );
}
