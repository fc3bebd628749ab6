import type { Address, CartQuote, Order } from "@lapwing/core";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../providers/servicesContext";
import { useAction, type Action } from "../useAction";
import { ORDER_DEPENDENT_ROUTES } from "./useOrders";

const ACTION_OPTIONS = { invalidates: ORDER_DEPENDENT_ROUTES, isErrorHandled: true };

/**
 * Pays for the cart. `onOrderPlaced` also runs when a charge is learnt later, as after a reconnection. Leaving the
 * screen abandons an unpaid order.
 */
export function usePayment(
    address: Address,
    onOrderPlaced: (orderId: string) => void,
): Action<CartQuote, Order | null> {
    const { checkout, store } = useServices().shop;
    const { mutate: abandonOrder } = useAction(() => checkout.abandonPendingOrder(), ACTION_OPTIONS);
    useEffect(() => () => abandonOrder(), [abandonOrder]);

    const reportOrder = useEffectEvent(onOrderPlaced);
    useEffect(
        () =>
            store.subscribe(({ placedOrderId }, previous) => {
                if (placedOrderId && placedOrderId !== previous.placedOrderId) reportOrder(placedOrderId);
            }),
        [store],
    );
    return useAction((quote: CartQuote) => checkout.payQuote(quote, address), ACTION_OPTIONS);
}
