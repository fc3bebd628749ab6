import { MAX_CONTACT_COUNT } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { ContactsEditor } from "../components/ContactsEditor";

export function EmergencyContactsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <ScreenContainer>
            <NoticeBanner
                tone="primary"
                icon="account-heart-outline"
                message={t("contacts.explanation", { maxCount: MAX_CONTACT_COUNT })}
            />
            <ContactsEditor />
        </ScreenContainer>
    );
}
