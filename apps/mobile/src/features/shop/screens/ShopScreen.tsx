import { MAX_PRODUCT_SEARCH_LENGTH, type ProductSummary } from "@lapwing/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { ChipGroup } from "../../../components/ChipGroup";
import type { EmptyStateContent } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { SearchField } from "../../../components/SearchField";
import { Column, Row } from "../../../components/Stack";
import { useProducts, useStorefront } from "../../../hooks/shop/useCatalogue";
import { PlacedOrderNotice } from "../components/PlacedOrderNotice";
import { ProductTile } from "../components/ProductTile";

const SEARCH_DELAY_MS = 250;

type GridRow = [ProductSummary, ProductSummary | undefined];

function buildGridRows(products: ProductSummary[]): GridRow[] {
    return products.flatMap((product, index): GridRow[] => (index % 2 ? [] : [[product, products[index + 1]]]));
}

export function ShopScreen(): ReactNode {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const [category, setCategory] = useState<string>();
    const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
    const storefront = useStorefront();
    const products = useProducts(search, category);
    const rows = useMemo(() => products.data && buildGridRows(products.data), [products.data]);
    const categories = storefront.data?.categories ?? [];

    const refetch: typeof products.refetch = () => {
        void storefront.refetch();
        return products.refetch();
    };
    const clearFilter = (): void => {
        setSearchText("");
        setCategory(undefined);
    };
    const empty: EmptyStateContent =
        search || category
            ? {
                  icon: "magnify",
                  title: t("shop.noMatchTitle"),
                  message: t("shop.noMatchMessage"),
                  action: { label: t("shop.showAll"), onPress: clearFilter },
              }
            : { icon: "shopping-outline", title: t("shop.emptyTitle"), message: t("shop.emptyMessage") };
    const header = (
        <>
            <PlacedOrderNotice />
            <SearchField
                label={t("shop.search")}
                value={searchText}
                maxLength={MAX_PRODUCT_SEARCH_LENGTH}
                onChangeText={setSearchText}
            />
            {categories.length > 1 && (
                <ChipGroup
                    label={t("shop.category")}
                    layout="scroll"
                    options={[undefined, ...categories].map((value) => ({
                        value,
                        label: value ?? t("shop.allCategories"),
                    }))}
                    value={category}
                    onChange={setCategory}
                />
            )}
        </>
    );
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                query={{ ...products, refetch }}
                items={rows}
                header={header}
                empty={empty}
                getKey={([product]) => product.id}
                renderItem={(row) => (
                    <Row style={styles.row}>
                        {row.map((product, index) => (
                            <Column key={index} isFlexible>
                                {product && <ProductTile product={product} />}
                            </Column>
                        ))}
                    </Row>
                )}
            />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({ row: { alignItems: "stretch" } });
