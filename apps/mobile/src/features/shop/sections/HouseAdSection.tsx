import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { useStorefront } from "../../../hooks/shop/useCatalogue";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { PlacedOrderNotice } from "../components/PlacedOrderNotice";
import { ProductImage } from "../components/ProductImage";

/** Advertises one product. Offline or without products, it advertises the shop itself. */
export function HouseAdSection(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const formatMoney = useMoneyFormatter();
    const product = useStorefront().data?.advertisedProduct;
    const openShop = (): void => navigation.navigate("Shop");
    return (
        <ContentCard
            title={t("shop.ad.title")}
            subtitle={t("shop.ad.label")}
            action={{ label: t("shop.ad.open"), onPress: openShop }}
        >
            <PlacedOrderNotice />
            {product ? (
                <ListRow
                    leading={<ProductImage imageKey={product.imageKey} size={88} />}
                    title={product.name}
                    subtitle={product.category}
                    onPress={() => navigation.navigate("Product", { productId: product.id })}
                >
                    <AppText variant="cardTitle">{formatMoney(product.priceMinor, product.currency)}</AppText>
                </ListRow>
            ) : (
                <ListRow
                    icon="shopping-outline"
                    title={t("shop.ad.fallbackTitle")}
                    subtitle={t("shop.ad.fallbackMessage")}
                    onPress={openShop}
                />
            )}
        </ContentCard>
    );
}
