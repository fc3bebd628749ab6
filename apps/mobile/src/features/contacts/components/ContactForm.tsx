import { createContactFieldsSchema, formatPhoneNumber, MAX_NAME_LENGTH, type EmergencyContact } from "@lapwing/core";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { TextField } from "../../../components/TextField";
import { useForm } from "../../../hooks/useForm";
import { useServices } from "../../../providers/servicesContext";

type Props = { contact?: EmergencyContact; onEditedChange(isEdited: boolean): void; onSaved(): void };

export function ContactForm({ contact, onEditedChange, onSaved }: Props): ReactNode {
    const { t } = useTranslation();
    const { contacts, adapters } = useServices();
    const initialValues = { name: contact?.name ?? "", phone: formatPhoneNumber(contact?.phone ?? "") };
    const form = useForm({
        schema: createContactFieldsSchema(adapters.locale.getRegionCode()),
        initialValues,
        errorMessages: {
            name: t("contacts.invalidName", { maxLength: MAX_NAME_LENGTH }),
            phone: t("contacts.invalidPhone"),
        },
        onSubmit: (fields) => contacts.saveContact(fields, contact?.id).then(onSaved),
    });
    const isEdited = form.values.name !== initialValues.name || form.values.phone !== initialValues.phone;
    useEffect(() => onEditedChange(isEdited), [isEdited, onEditedChange]);
    return (
        <>
            <TextField {...form.getFieldProps("name")} label={t("contacts.name")} autoCapitalize="words" autoFocus />
            <TextField
                {...form.getFieldProps("phone")}
                label={t("contacts.phone")}
                inputMode="tel"
                onSubmitEditing={form.submit}
            />
            <NoticeBanner message={form.submitError} />
            <AppButton label={t("common.save")} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
    );
}
