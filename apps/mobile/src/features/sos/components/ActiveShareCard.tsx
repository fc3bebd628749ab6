import { MINUTE_MS, STALE_POSITION_AGE_MS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column } from "../../../components/Stack";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";
import { getTextStatus, hasReachedStatus, type LiveShare } from "../../../services/safety/liveShareState";
import { useContacts } from "../../../store/contacts.store";
import { formatAge } from "../formatAge";
import { ContactTextRow } from "./ContactTextRow";

type Props = { share: LiveShare; isSending: boolean; onText(phones: string[] | "all"): void };

export function ActiveShareCard({ share, isSending, onText }: Props): ReactNode {
    const { t } = useTranslation();
    const { liveShare } = useServices().safety;
    const contacts = useContacts();
    const nowMs = useNow();
    const { url, expiresAtMs, uploadedFixTimeMs } = share;

    const describeProgress = (): string => {
        if (!url) return t(isSending ? "sos.share.connecting" : "sos.share.waiting");
        const minuteCount = Math.max(0, Math.ceil((expiresAtMs - nowMs) / MINUTE_MS));
        if (uploadedFixTimeMs === null) return t("sos.share.notUpdated", { minuteCount });
        return t("sos.share.updated", { minuteCount, age: formatAge(uploadedFixTimeMs, nowMs) });
    };
    const isStale = uploadedFixTimeMs !== null && nowMs - uploadedFixTimeMs >= STALE_POSITION_AGE_MS;
    const shouldOfferLink =
        url !== null && !isSending && contacts.some(({ phone }) => !hasReachedStatus(share, phone, "linkOpened"));
    return (
        <ContentCard
            tone="live"
            title={t(url ? "sos.share.activeTitle" : "sos.share.waitingTitle")}
            subtitle={describeProgress()}
        >
            {isStale && <NoticeBanner message={t("sos.share.stale")} />}
            {shouldOfferLink && <AppButton label={t("sos.share.sendLink")} icon="send" onPress={() => onText("all")} />}
            <Column gap="small">
                {contacts.map(({ id, name, phone }) => (
                    <ContactTextRow
                        key={id}
                        name={name}
                        status={getTextStatus(share, phone)}
                        isSending={isSending && !hasReachedStatus(share, phone, "linkQueued")}
                        onText={() => onText([phone])}
                    />
                ))}
                <AppButton label={t("sos.share.textOther")} variant="text" size="compact" onPress={() => onText([])} />
                <ConfirmButton
                    label={t("sos.share.stop")}
                    variant="outlined"
                    tone="danger"
                    dialog={{
                        title: t("sos.share.stopTitle"),
                        message: t("sos.share.stopMessage"),
                        confirmLabel: t("sos.share.stop"),
                        dismissLabel: t("sos.share.keep"),
                        isDestructive: true,
                    }}
                    onConfirm={() => liveShare.stopShare()}
                />
            </Column>
        </ContentCard>
    );
}
