import { applyCartChanges, computeTotalMinor } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton, type ButtonAction } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import type { QuotedCart } from "../../../hooks/shop/useCart";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { useAction } from "../../../hooks/useAction";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { useServices } from "../../../providers/servicesContext";
import { AmountRow } from "./AmountRow";
import type { CheckoutStep } from "./CheckoutSteps";

type Props = {
    currentStep: CheckoutStep;
    cart: QuotedCart;
    action: ButtonAction;
    /** Why the action failed. */
    failureMessage?: string;
};

/** The amount and the step's action, which is withheld until the athlete accepts the cart's changes. */
export function CheckoutFooter({
    currentStep,
    cart: { lines, quote, changes },
    action,
    failureMessage,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { shop } = useServices();
    const formatMoney = useMoneyFormatter();
    const acceptChanges = useAction(() => shop.cart.acceptChanges(changes));
    // Above the keyboard of a small phone, anything but the button would cover the form.
    const isCompact = useIsKeyboardVisible();
    const hasShipping = currentStep !== "cart";
    const hasChanges = changes.length > 0;
    const amount = quote.data
        ? formatMoney(
              computeTotalMinor(applyCartChanges(lines, changes), quote.data.shippingMinor),
              quote.data.currency,
          )
        : t("common.noValue");
    return (
        <>
            {!isCompact && !hasChanges && <NoticeBanner message={failureMessage} />}
            {!isCompact && (
                <AmountRow
                    variant="title"
                    label={t(hasShipping ? "checkout.total" : "shop.cart.subtotal")}
                    note={t(hasShipping ? "checkout.totalNote" : "shop.cart.subtotalNote")}
                    amount={amount}
                />
            )}
            {hasChanges ? (
                <AppButton label={t("shop.cart.acceptChanges")} tone="live" onPress={acceptChanges.mutate} />
            ) : (
                <AppButton {...action} isDisabled={!quote.data} isLoading={action.isLoading || quote.isLoading} />
            )}
        </>
    );
}
