import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AsyncContent } from "../../../components/AsyncContent";
import { useAthleteSearch } from "../../../hooks/friends/useFriends";
import { SPACING } from "../../../theme/tokens";
import { FriendRow } from "../components/FriendRow";

type Props = { name: string };

export function AthleteSearchSection({ name }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AsyncContent
                query={useAthleteSearch(name)}
                empty={{
                    icon: "account-search-outline",
                    title: t("friends.noMatchTitle"),
                    message: t("friends.noMatchMessage"),
                }}
            >
                {(athletes) => athletes.map((athlete) => <FriendRow key={athlete.id} athlete={athlete} />)}
            </AsyncContent>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ content: { padding: SPACING.screen, paddingTop: SPACING.tiny, gap: SPACING.gap } });
