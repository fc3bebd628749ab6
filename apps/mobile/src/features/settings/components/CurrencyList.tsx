import { getCurrencyName, searchCurrencies } from "@lapwing/core";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { SearchField } from "../../../components/SearchField";
import { Column } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { SPACING } from "../../../theme/tokens";

type Props = { selectedCurrency: string; onPick(currency: string): void };

export function CurrencyList({ selectedCurrency, onPick }: Props): ReactNode {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const currencies = useMemo(() => searchCurrencies(searchText), [searchText]);
    return (
        <Column isFlexible style={styles.container}>
            <SearchField
                label={t("settings.preferences.currencySearch")}
                value={searchText}
                onChangeText={setSearchText}
            />
            <FlashList
                data={currencies}
                keyExtractor={(currency) => currency}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <ListRow
                        title={getCurrencyName(item)}
                        trailing={
                            <StatusChip
                                label={item}
                                {...(item === selectedCurrency && { tone: "primary", icon: "check" })}
                            />
                        }
                        onPress={() => onPick(item)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="cash-remove"
                        title={t("settings.preferences.noCurrencyTitle")}
                        message={t("settings.preferences.noCurrencyMessage")}
                    />
                }
            />
        </Column>
    );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.tiny } });
