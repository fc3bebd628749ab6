import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useOrders } from "../../../hooks/shop/useOrders";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { OrderCard } from "../components/OrderCard";

export function OrdersScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const query = useOrders();
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                query={query}
                items={query.data}
                getKey={(order) => order.id}
                renderItem={(order) => <OrderCard order={order} />}
                empty={{
                    icon: "package-variant-closed",
                    title: t("orders.emptyTitle"),
                    message: t("orders.emptyMessage"),
                    action: { label: t("shop.cart.browse"), onPress: () => navigation.popTo("Shop") },
                }}
            />
        </ScreenContainer>
    );
}
