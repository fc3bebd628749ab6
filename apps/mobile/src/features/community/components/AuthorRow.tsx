import { DAY_MS, HOUR_MS, MINUTE_MS, type Post, type PostComment } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { SPACING } from "../../../theme/tokens";

function useAgeLabel(timeMs: number): string {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const ageMs = useNow(MINUTE_MS) - timeMs;
    if (ageMs < MINUTE_MS) return t("community.age.now");
    if (ageMs < HOUR_MS) return t("community.age.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t("community.age.hours", { count: Math.floor(ageMs / HOUR_MS) });
    return formatter.formatDate(timeMs, "date");
}

type Props = { item: Post | PostComment; onOpenMenu(): void };

export function AuthorRow({ item, onOpenMenu }: Props): ReactNode {
    const { t } = useTranslation();
    const name = item.author.displayName;
    return (
        <ListRow
            leading={<AthleteAvatar athlete={item.author} />}
            title={name}
            subtitle={useAgeLabel(item.createdAtMs)}
            trailing={
                <View style={styles.menuButton}>
                    <IconAction
                        icon="dots-horizontal"
                        color="secondaryText"
                        label={t(`community.menu.open.${"kind" in item ? "post" : "comment"}`, { name })}
                        onPress={onOpenMenu}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({ menuButton: { marginHorizontal: -SPACING.small } });
