import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CartNotices } from "./CartNotices";
import { CheckoutFooter } from "./CheckoutFooter";
import { CheckoutSteps } from "./CheckoutSteps";
import { PlacedOrderNotice } from "./PlacedOrderNotice";

type Props = ComponentProps<typeof CheckoutFooter> & { children: ReactNode };

/** The frame that the cart, the address and the payment share. */
export function CheckoutLayout({ children, ...footerProps }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { cart, currentStep } = footerProps;
    if (cart.lines.length === 0) {
        return (
            <ScreenContainer>
                <PlacedOrderNotice />
                <EmptyState
                    icon="cart-outline"
                    title={t("shop.cart.emptyTitle")}
                    message={t("shop.cart.emptyMessage")}
                    action={{ label: t("shop.cart.browse"), onPress: () => navigation.popTo("Shop") }}
                />
            </ScreenContainer>
        );
    }
    return (
        <ScreenContainer footer={<CheckoutFooter {...footerProps} />}>
            <CheckoutSteps currentStep={currentStep} />
            <CartNotices cart={cart} />
            {children}
        </ScreenContainer>
    );
}
