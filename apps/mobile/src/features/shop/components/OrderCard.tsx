import { countCartUnits, type Order } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { OrderHeading } from "./OrderHeading";
import { ProductImage } from "./ProductImage";

type Props = { order: Order };

export function OrderCard({ order }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const formatMoney = useMoneyFormatter();
    const [firstLine] = order.lines;
    return (
        <ContentCard onPress={() => navigation.navigate("Order", { orderId: order.id })}>
            <OrderHeading order={order} />
            <ListRow
                leading={firstLine && <ProductImage imageKey={firstLine.imageKey} size={56} />}
                title={order.lines.map((line) => line.name).join(", ")}
                subtitle={t("orders.itemCount", { count: countCartUnits(order.lines) })}
                trailing={<AppText variant="strong">{formatMoney(order.totalMinor, order.currency)}</AppText>}
            />
        </ContentCard>
    );
}
