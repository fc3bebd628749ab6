import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton, type ButtonAction } from "../../../components/AppButton";
import type { QuotedCart } from "../../../hooks/shop/useCart";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { AmountRow } from "./AmountRow";

type Props = {
    cart: QuotedCart;
    action: ButtonAction;
    /** Replaces the quote's total while the destination is unknown. */
    subtotalMinor?: number;
};

/** The amount and the way to the next step, which is closed until the athlete accepts the cart's changes. */
export function CheckoutFooter({ cart: { quote, changes }, action, subtotalMinor }: Props): ReactNode {
    const { t } = useTranslation();
    const { shop } = useServices();
    const formatMoney = useMoneyFormatter();
    const acceptChanges = useAction(() => shop.cart.acceptChanges(changes));
    const isTotal = subtotalMinor === undefined;
    const hasChanges = changes.length > 0;
    const amount =
        quote.data && !hasChanges && formatMoney(subtotalMinor ?? quote.data.totalMinor, quote.data.currency);
    return (
        <>
            <AmountRow
                variant="title"
                label={t(isTotal ? "checkout.total" : "shop.cart.subtotal")}
                note={t(isTotal ? "checkout.totalNote" : "shop.cart.subtotalNote")}
                amount={amount || t("common.noValue")}
            />
            {hasChanges ? (
                <AppButton label={t("shop.cart.acceptChanges")} tone="live" onPress={acceptChanges.mutate} />
            ) : (
                <AppButton {...action} isDisabled={!quote.data} isLoading={action.isLoading || quote.isLoading} />
            )}
        </>
    );
}
