import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CartNotices } from "./CartNotices";
import { CheckoutFooter } from "./CheckoutFooter";
import { CheckoutSteps } from "./CheckoutSteps";
import { PlacedOrderNotice } from "./PlacedOrderNotice";

type Props = ComponentProps<typeof CheckoutSteps> &
    ComponentProps<typeof CheckoutFooter> & {
        /** Why the action failed. It shows beside the action, wherever the content has scrolled to. */
        failureMessage?: string;
        children: ReactNode;
    };

/** The frame that the cart, the address and the payment share. */
export function CheckoutScreen({ currentStep, failureMessage, children, ...footerProps }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { cart } = footerProps;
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
    const footer = (
        <>
            <NoticeBanner message={cart.changes.length === 0 ? failureMessage : undefined} />
            <CheckoutFooter {...footerProps} />
        </>
    );
    return (
        <ScreenContainer footer={footer}>
            <CheckoutSteps currentStep={currentStep} />
            <CartNotices cart={cart} />
            {children}
        </ScreenContainer>
    );
}
