import type { Challenge } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../../components/StatusChip";

type Props = { status: Challenge["status"] };

export function ChallengeStatusChip({ status }: Props): ReactNode {
    const { t } = useTranslation();
    const label = t(`challenges.status.${status}`);
    return status === "done" ? <StatusChip label={label} tone="primary" icon="check" /> : <StatusChip label={label} />;
}
