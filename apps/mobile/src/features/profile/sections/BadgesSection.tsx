import { BADGE_CODES, listLockedBadgeCodes, type AthleteProgress } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { Column, Row } from "../../../components/Stack";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { BadgeMedal } from "../../progress/components/BadgeMedal";

const PREVIEW_BADGE_COUNT = 4;

type Props = Pick<AthleteProgress, "badges">;

/** Shows the newest badges, followed by locked ones. */
export function BadgesSection({ badges }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const codes = [...badges.map(({ code }) => code), ...listLockedBadgeCodes(badges)];
    return (
        <ContentCard
            title={t("progress.badges.title")}
            subtitle={t("progress.badges.earnedCount", { count: badges.length, total: BADGE_CODES.length })}
            action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("Badges") }}
        >
            <Row gap="tiny" style={styles.row}>
                {codes.slice(0, PREVIEW_BADGE_COUNT).map((code, index) => {
                    const name = t(`progress.badges.${code}.name`);
                    const isEarned = index < badges.length;
                    return (
                        <Column
                            key={code}
                            accessible
                            role="img"
                            aria-label={isEarned ? name : t("progress.badges.lockedName", { name })}
                            isFlexible
                            gap="tiny"
                            style={styles.badge}
                        >
                            <BadgeMedal code={code} isEarned={isEarned} />
                            <AppText
                                variant="label"
                                color={isEarned ? "text" : "secondaryText"}
                                isCentered
                                maxFontSizeMultiplier={1.2}
                            >
                                {name}
                            </AppText>
                        </Column>
                    );
                })}
            </Row>
        </ContentCard>
    );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, badge: { alignItems: "center" } });
