import type { Address } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { getErrorMessage } from "../../../hooks/feedback";
import { useCart } from "../../../hooks/shop/useCart";
import { usePayment } from "../../../hooks/shop/usePayment";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { getRefusal } from "../../../services/api/ApiError";
import { CheckoutLayout } from "../components/CheckoutLayout";
import { DeliveryAddressSection } from "../sections/DeliveryAddressSection";
import { ReceiptSection } from "../sections/ReceiptSection";

type Props = StaticScreenProps<{ address: Address }>;

export function PaymentScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { address } = route.params;
    const cart = useCart(address);
    const quote = cart.quote.data;
    const payment = usePayment(address, (orderId) => {
        navigation.popToTop();
        navigation.navigate("Shop");
        navigation.navigate("Order", { orderId });
    });

    function describePayment(): { label: string; failureMessage?: string } {
        const { error, data: order } = payment;
        if (error)
            return {
                label: t(getRefusal(error) ? "checkout.pay" : "common.retry"),
                failureMessage: getErrorMessage(error),
            };
        if (order === null) return { label: t("checkout.checkPayment"), failureMessage: t("checkout.unknownOutcome") };
        if (!order?.failureReason) return { label: t("checkout.pay") };
        return {
            label: t(order.isOpen ? "checkout.tryAnotherCard" : "checkout.pay"),
            failureMessage: t("checkout.failed", { reason: t(`orders.failureReasons.${order.failureReason}`) }),
        };
    }

    // A refusal means that a price or the stock has changed, which a new quote explains.
    const payQuote = (): void => quote && payment.mutate(quote, { onError: () => void cart.quote.refetch() });
    const { label, failureMessage } = describePayment();
    return (
        <CheckoutLayout
            currentStep="payment"
            cart={cart}
            failureMessage={failureMessage}
            action={{ label, icon: "credit-card-outline", isLoading: payment.isPending, onPress: payQuote }}
        >
            {quote && <ReceiptSection receipt={quote} />}
            <DeliveryAddressSection
                address={address}
                action={{ label: t("checkout.change"), onPress: navigation.goBack }}
            />
            <NoticeBanner tone="primary" icon="lock-outline" message={t("checkout.security")} />
        </CheckoutLayout>
    );
}
