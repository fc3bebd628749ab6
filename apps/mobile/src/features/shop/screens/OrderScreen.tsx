import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AsyncContent } from "../../../components/AsyncContent";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useOrder } from "../../../hooks/shop/useOrders";
import { CancelOrderSection } from "../sections/CancelOrderSection";
import { DeliveryAddressSection } from "../sections/DeliveryAddressSection";
import { OrderStatusSection } from "../sections/OrderStatusSection";
import { ReceiptSection } from "../sections/ReceiptSection";
import { ShopContactSection } from "../sections/ShopContactSection";

type Props = StaticScreenProps<{ orderId: string }>;

export function OrderScreen({ route }: Props): ReactNode {
    const query = useOrder(route.params.orderId);
    return (
        <ScreenContainer isRefreshable>
            <AsyncContent query={query}>
                {(order) => (
                    <>
                        <OrderStatusSection order={order} />
                        <ReceiptSection receipt={order} />
                        <DeliveryAddressSection address={order.address} />
                        <ShopContactSection contact={order.shop} orderNumber={order.number} />
                        <CancelOrderSection order={order} onError={() => void query.refetch()} />
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
