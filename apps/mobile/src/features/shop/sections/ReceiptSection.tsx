import type { Order } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { AmountRow } from "../components/AmountRow";
import { ProductImage } from "../components/ProductImage";

type Props = { receipt: Pick<Order, "lines" | "currency" | "shippingMinor" | "totalMinor"> };

export function ReceiptSection({ receipt: { lines, currency, shippingMinor, totalMinor } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatMoney = useMoneyFormatter();
    return (
        <ContentCard title={t("checkout.summary")}>
            {lines.map(({ variantId, imageKey, name, size, quantity, unitPriceMinor }) => (
                <ListRow
                    key={variantId}
                    leading={<ProductImage imageKey={imageKey} size={48} />}
                    title={name}
                    subtitle={[size && t("shop.sizeNamed", { size }), t("shop.cart.quantity", { quantity })]
                        .filter(Boolean)
                        .join(" · ")}
                    trailing={<AppText>{formatMoney(unitPriceMinor * quantity, currency)}</AppText>}
                />
            ))}
            <Divider />
            <AmountRow
                label={t("checkout.delivery")}
                amount={shippingMinor ? formatMoney(shippingMinor, currency) : t("checkout.freeDelivery")}
            />
            <AmountRow variant="cardTitle" label={t("checkout.total")} amount={formatMoney(totalMinor, currency)} />
        </ContentCard>
    );
}
