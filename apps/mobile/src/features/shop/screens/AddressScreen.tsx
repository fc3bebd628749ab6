import { listAddressFields } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAddressForm } from "../../../hooks/shop/useAddressForm";
import { useCart } from "../../../hooks/shop/useCart";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CheckoutLayout } from "../components/CheckoutLayout";
import { AddressFieldsSection } from "../sections/AddressFieldsSection";

export function AddressScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const form = useAddressForm((address) => navigation.navigate("CheckoutPayment", { address }));
    const { countryCode } = form.values;
    const cart = useCart({ countryCode, postalCode: "" });
    // A field's own error can be out of view, so the footer names it too.
    const labels = listAddressFields(countryCode)
        .filter((field) => form.getFieldProps(field.name).error)
        .map((field) => t(`checkout.fields.${field.label}`))
        .join(", ");
    return (
        <CheckoutLayout
            currentStep="address"
            cart={cart}
            failureMessage={labels ? t("checkout.checkFields", { labels }) : form.submitError}
            action={{ label: t("checkout.continueToPayment"), isLoading: form.isSubmitting, onPress: form.submit }}
        >
            <AddressFieldsSection form={form} />
        </CheckoutLayout>
    );
}
