import type { EmergencyContact } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../components/BottomSheet";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ContactForm } from "./ContactForm";

/** Without `contact` it adds one. */
type Props = { contact?: EmergencyContact; onClose(): void };

export function ContactFormSheet({ contact, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const [isEdited, setIsEdited] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <BottomSheet
                title={t(contact ? "contacts.edit" : "contacts.add")}
                onClose={isEdited ? () => setIsConfirming(true) : onClose}
            >
                <ContactForm contact={contact} onEditedChange={setIsEdited} onSaved={onClose} />
            </BottomSheet>
            {isConfirming && (
                <ConfirmDialog
                    title={t("contacts.discardTitle")}
                    message={t("contacts.discardMessage")}
                    confirmLabel={t("contacts.discard")}
                    dismissLabel={t("contacts.keepEditing")}
                    isDestructive
                    onConfirm={onClose}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
