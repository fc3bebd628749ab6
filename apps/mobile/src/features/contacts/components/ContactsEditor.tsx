import { formatPhoneNumber, MAX_CONTACT_COUNT, type EmergencyContact } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Stack";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useContacts } from "../../../store/contacts.store";
import { ContactFormSheet } from "./ContactFormSheet";

type OpenDialog = { kind: "form"; contact?: EmergencyContact } | { kind: "removal"; contact: EmergencyContact };

export function ContactsEditor(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const contacts = useContacts();
    const [dialog, setDialog] = useState<OpenDialog | null>(null);
    const closeDialog = (): void => setDialog(null);
    const removeContact = useAction((id: string) => services.contacts.removeContact(id), { onSuccess: closeDialog });
    return (
        <>
            {contacts.length > 0 && (
                <ContentCard>
                    {contacts.map((contact) => (
                        <ListRow
                            key={contact.id}
                            title={contact.name}
                            subtitle={formatPhoneNumber(contact.phone)}
                            trailing={
                                <Row gap="none">
                                    <IconAction
                                        icon="pencil-outline"
                                        label={t("contacts.editNamed", { name: contact.name })}
                                        onPress={() => setDialog({ kind: "form", contact })}
                                    />
                                    <IconAction
                                        icon="trash-can-outline"
                                        label={t("contacts.removeNamed", { name: contact.name })}
                                        onPress={() => setDialog({ kind: "removal", contact })}
                                    />
                                </Row>
                            }
                        />
                    ))}
                </ContentCard>
            )}
            {contacts.length < MAX_CONTACT_COUNT && (
                <AppButton
                    label={t("contacts.add")}
                    icon="account-plus-outline"
                    variant="outlined"
                    onPress={() => setDialog({ kind: "form" })}
                />
            )}
            {dialog?.kind === "form" && <ContactFormSheet contact={dialog.contact} onClose={closeDialog} />}
            {dialog?.kind === "removal" && (
                <ConfirmDialog
                    title={t("contacts.removeTitle", { name: dialog.contact.name })}
                    message={t("contacts.removeMessage")}
                    confirmLabel={t("common.remove")}
                    isDestructive
                    onConfirm={() => removeContact.mutate(dialog.contact.id)}
                    onDismiss={closeDialog}
                />
            )}
        </>
    );
}
