import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppIcon, type IconName } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import { Column } from "../../../components/Stack";
import type { TextStatus } from "../../../services/safety/liveShareState";

const STATUS_ICONS: Record<TextStatus | "sending", IconName> = {
    sending: "clock-outline",
    notSent: "alert-circle-outline",
    coordinatesOpened: "help-circle-outline",
    coordinatesQueued: "message-arrow-right-outline",
    linkOpened: "help-circle-outline",
    linkQueued: "message-arrow-right-outline",
    linkSent: "check-circle",
};

type Props = { name: string; status: TextStatus; isSending: boolean; onText(): void };

/** It offers the contact alone, because a group message can lose recipients or need mobile data. */
export function ContactTextRow({ name, status, isSending, onText }: Props): ReactNode {
    const { t } = useTranslation();
    const shownStatus = isSending ? "sending" : status;
    return (
        <Column role="group" aria-label={name} aria-live="polite">
            <ListRow
                title={name}
                subtitle={t(`sos.share.status.${shownStatus}`)}
                leading={
                    <AppIcon name={STATUS_ICONS[shownStatus]} color={status === "linkSent" ? "primary" : "live"} />
                }
                trailing={
                    <AppButton
                        label={t("sos.share.text")}
                        accessibilityLabel={t("sos.share.textNamed", { name })}
                        variant="outlined"
                        size="compact"
                        onPress={onText}
                    />
                }
            />
        </Column>
    );
}
