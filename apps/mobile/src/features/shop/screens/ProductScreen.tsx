import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column } from "../../../components/Stack";
import { useProduct } from "../../../hooks/shop/useCatalogue";
import { ProductGallery } from "../components/ProductGallery";
import { AddToCartSection } from "../sections/AddToCartSection";

type Props = StaticScreenProps<{ productId: string }>;

export function ProductScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const query = useProduct(route.params.productId);
    return (
        <ScreenContainer isRefreshable footer={query.data && <AddToCartSection product={query.data} />}>
            <AsyncContent query={query}>
                {(product) => (
                    <>
                        <Column gap="none">
                            <AppText variant="label" color="secondaryText">
                                {product.category}
                            </AppText>
                            <AppText role="heading" variant="title">
                                {product.name}
                            </AppText>
                        </Column>
                        <ProductGallery product={product} />
                        <ContentCard title={t("shop.about")}>
                            <AppText>{product.description}</AppText>
                        </ContentCard>
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
