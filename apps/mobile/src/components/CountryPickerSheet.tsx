import { searchCountries } from "@lapwing/core";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../theme/tokens";
import { BottomSheet } from "./BottomSheet";
import { EmptyState } from "./EmptyState";
import { ListRow } from "./ListRow";
import { SearchField } from "./SearchField";
import { Column } from "./Stack";

type ListProps = { onPick(countryCode: string): void; renderTrailing?(countryCode: string): ReactNode };
type Props = ListProps & { title: string; onClose(): void };

export function CountryPickerSheet({ title, onClose, ...listProps }: Props): ReactNode {
    return (
        <BottomSheet title={title} hasOwnScrolling onClose={onClose}>
            <CountryList {...listProps} />
        </BottomSheet>
    );
}

function CountryList({ onPick, renderTrailing }: ListProps): ReactNode {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const countries = useMemo(() => searchCountries(searchText), [searchText]);
    return (
        <Column isFlexible style={styles.container}>
            <SearchField label={t("common.countrySearch")} value={searchText} onChangeText={setSearchText} />
            <FlashList
                data={countries}
                keyExtractor={({ code }) => code}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        trailing={renderTrailing?.(item.code)}
                        onPress={() => onPick(item.code)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="earth-off"
                        title={t("common.noCountryTitle")}
                        message={t("common.noCountryMessage")}
                    />
                }
            />
        </Column>
    );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.tiny } });
