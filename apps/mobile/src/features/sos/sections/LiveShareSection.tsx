import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column } from "../../../components/Stack";
import { showToast } from "../../../hooks/feedback";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useContacts } from "../../../store/contacts.store";
import { useIsOnline } from "../../../store/device.store";
import { useLiveShareState } from "../../../store/safety.store";
import { useOptionalProfile } from "../../../store/session.store";
import { ContactFormSheet } from "../../contacts/components/ContactFormSheet";
import { ActiveShareCard } from "../components/ActiveShareCard";
import { LocationAccessNotice } from "../components/LocationAccessNotice";

export function LiveShareSection(): ReactNode {
    const { t } = useTranslation();
    const { safety, adapters } = useServices();
    const { texts } = safety;
    const { share, pendingStops } = useLiveShareState();
    const { isSending } = useStore(texts.store);
    const contacts = useContacts();
    const isSignedIn = useOptionalProfile() !== null;
    const isOnline = useIsOnline();
    const [isAddingContact, setIsAddingContact] = useState(false);
    const sendText = useAction(
        (phones: string[] | "all") => (phones === "all" ? texts.alertContacts() : texts.composeText(phones)),
        { isErrorHandled: true },
    );
    const copyMessage = useAction(() => adapters.clipboard.copyText(texts.buildText()), {
        onSuccess: () => showToast(t("sos.share.messageCopied")),
    });

    const names = contacts.map(({ name }) => name).join(", ");
    const contactsHint = names && t(isOnline ? "sos.share.hint" : "sos.share.offlineHint", { names });
    const hint = isSignedIn ? contactsHint : t("sos.share.signedOutHint");
    const isStopPending = pendingStops.some(({ url, expiresAtMs }) => url && expiresAtMs > adapters.clock.now());
    return (
        <Column gap="small">
            {share ? (
                <>
                    <LocationAccessNotice isSharing />
                    <ActiveShareCard share={share} isSending={isSending} onText={sendText.mutate} />
                </>
            ) : (
                <>
                    <AppButton
                        label={t("sos.share.start")}
                        icon="access-point"
                        size="large"
                        isLoading={isSending}
                        onPress={() => sendText.mutate("all")}
                    />
                    {hint !== "" && (
                        <AppText variant="caption" color="secondaryText" isCentered>
                            {hint}
                        </AppText>
                    )}
                    {isStopPending && <NoticeBanner message={t("sos.share.stopPending")} />}
                    <LocationAccessNotice />
                </>
            )}
            {sendText.isError && (
                <NoticeBanner
                    message={t("sos.share.composerFailure")}
                    action={{ label: t("sos.share.copyMessage"), onPress: copyMessage.mutate }}
                />
            )}
            {isSignedIn && contacts.length === 0 && (
                <NoticeBanner
                    tone="primary"
                    icon="account-heart-outline"
                    message={t("sos.share.noContacts")}
                    action={{ label: t("contacts.add"), onPress: () => setIsAddingContact(true) }}
                />
            )}
            {isAddingContact && <ContactFormSheet onClose={() => setIsAddingContact(false)} />}
        </Column>
    );
}
