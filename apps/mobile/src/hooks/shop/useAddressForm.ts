import { addressSchema, createEmptyAddress, getCartItems, type Address } from "@lapwing/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedCallback } from "use-debounce";
import { useServices } from "../../providers/servicesContext";
import { runInBackground } from "../../services/runInBackground";
import { useProfile } from "../../store/session.store";
import { useForm, type Form } from "../useForm";

const DRAFT_SAVE_DELAY_MS = 500;
const FALLBACK_COUNTRY_CODE = "US";

/** Starts from the remembered address and keeps what is typed. `onAccepted` runs once the shop can deliver there. */
export function useAddressForm(onAccepted: (address: Address) => void): Form<Address> {
    const { t } = useTranslation();
    const { shop, api, adapters } = useServices();
    const { currency, displayName } = useProfile();
    const [initialValues] = useState(
        () =>
            shop.store.getState().address ?? {
                ...createEmptyAddress(adapters.locale.getRegionCode() ?? FALLBACK_COUNTRY_CODE),
                name: displayName,
            },
    );
    const saveDraft = useDebouncedCallback(
        (draft: Address) => runInBackground("rememberAddress", shop.checkout.rememberAddress(draft)),
        DRAFT_SAVE_DELAY_MS,
    );
    const form = useForm({
        schema: addressSchema,
        initialValues,
        errorMessages: t("checkout.fieldErrors", { returnObjects: true }),
        async onSubmit(destination) {
            saveDraft.flush();
            const items = getCartItems(shop.store.getState().lines);
            await api.call("quoteCart", { body: { currency, items, destination } });
            onAccepted(destination);
        },
    });

    useEffect(() => saveDraft(form.values), [saveDraft, form.values]);
    useEffect(() => () => saveDraft.flush(), [saveDraft]);
    return form;
}
