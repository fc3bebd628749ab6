import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useIsSocketConnected } from "../../../store/racing.store";

type Props = { isRacing?: boolean };

export function ConnectionBanner({ isRacing }: Props): ReactNode {
    const { t } = useTranslation();
    const message = t(isRacing ? "duels.reconnecting" : "duels.connecting");
    return !useIsSocketConnected() && <NoticeBanner icon="cloud-off-outline" message={message} />;
}
