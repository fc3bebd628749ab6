import { MAX_NAME_LENGTH } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { SearchField } from "../../../components/SearchField";
import { SPACING } from "../../../theme/tokens";
import { AthleteSearchSection } from "../sections/AthleteSearchSection";
import { FriendListSection } from "../sections/FriendListSection";

const SEARCH_DELAY_MS = 250;

export function FriendsScreen(): ReactNode {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const [searchedName] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
    return (
        <ScreenContainer hasOwnScrolling>
            <View style={styles.search}>
                <SearchField
                    label={t("friends.search")}
                    value={searchText}
                    maxLength={MAX_NAME_LENGTH}
                    onChangeText={setSearchText}
                />
            </View>
            {searchedName === "" ? <FriendListSection /> : <AthleteSearchSection name={searchedName} />}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
});
