import {
    getCountryName,
    listAddressFields,
    MAX_ADDRESS_FIELD_LENGTH,
    type Address,
    type AddressFieldName,
} from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInputProps } from "react-native";
import { ContentCard } from "../../../components/ContentCard";
import { CountryPickerSheet } from "../../../components/CountryPickerSheet";
import { ListRow } from "../../../components/ListRow";
import { TextField } from "../../../components/TextField";
import type { Form } from "../../../hooks/useForm";

/** Android's autofill reads `autoComplete`, and iOS's `textContentType`. */
const INPUT_PROPS = {
    name: { autoComplete: "name", textContentType: "name" },
    line1: { autoComplete: "street-address", textContentType: "streetAddressLine1" },
    line2: {
        autoComplete: Platform.select({ android: "postal-address-extended" } as const),
        textContentType: "streetAddressLine2",
    },
    district: { textContentType: "sublocality" },
    city: {
        autoComplete: Platform.select({ android: "postal-address-locality" } as const),
        textContentType: "addressCity",
    },
    region: {
        autoComplete: Platform.select({ android: "postal-address-region" } as const),
        textContentType: "addressState",
    },
    postalCode: { autoComplete: "postal-code", textContentType: "postalCode", autoCapitalize: "characters" },
} as const satisfies Record<AddressFieldName, TextInputProps>;

type Props = { form: Form<Address> };

export function AddressFieldsSection({ form }: Props): ReactNode {
    const { t } = useTranslation();
    const [isPickingCountry, setIsPickingCountry] = useState(false);
    const { countryCode } = form.values;
    return (
        <ContentCard>
            <ListRow
                icon="earth"
                title={getCountryName(countryCode)}
                subtitle={t("checkout.country")}
                onPress={() => setIsPickingCountry(true)}
            />
            {listAddressFields(countryCode).map((field) => {
                const label = t(`checkout.fields.${field.label}`);
                return (
                    <TextField
                        key={field.name}
                        {...form.getFieldProps(field.name)}
                        label={field.isRequired ? label : t("checkout.optionalField", { label })}
                        maxLength={MAX_ADDRESS_FIELD_LENGTH}
                        autoCapitalize="words"
                        autoCorrect={false}
                        {...INPUT_PROPS[field.name]}
                    />
                );
            })}
            {isPickingCountry && (
                <CountryPickerSheet
                    title={t("checkout.deliverTo")}
                    onClose={() => setIsPickingCountry(false)}
                    onPick={(pickedCode) => {
                        form.getFieldProps("countryCode").onChangeText(pickedCode);
                        setIsPickingCountry(false);
                    }}
                />
            )}
        </ContentCard>
    );
}
