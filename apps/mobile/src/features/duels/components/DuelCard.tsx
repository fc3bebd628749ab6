import { isDuelOpen, type Duel } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { StatusChip } from "../../../components/StatusChip";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatCourse } from "../../../services/racing/raceText";

const STATUS_CHIPS = {
    sent: {},
    received: { tone: "live" },
    live: { tone: "live", icon: "record" },
    won: { tone: "primary", icon: "trophy" },
    lost: {},
    none: {},
} as const;

function getStatusKey({ status, isInviter, winnerId, opponent }: Duel): keyof typeof STATUS_CHIPS {
    if (status === "invited") return isInviter ? "sent" : "received";
    if (status === "done") return winnerId === opponent.id ? "lost" : "won";
    return status === "live" ? "live" : "none";
}

type Props = { duel: Duel };

export function DuelCard({ duel }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const formatter = useFormatter();
    const statusKey = getStatusKey(duel);
    const isOpen = isDuelOpen(duel);
    return (
        <ContentCard
            tone={isOpen ? "live" : undefined}
            onPress={() => navigation.navigate("Duel", { duelId: duel.id })}
        >
            <ListRow
                leading={<AthleteAvatar athlete={duel.opponent} />}
                title={duel.opponent.displayName}
                subtitle={isOpen ? undefined : formatter.formatDate(duel.createdAtMs, "date")}
                trailing={<StatusChip {...STATUS_CHIPS[statusKey]} label={t(`duels.status.${statusKey}`)} />}
            >
                <AppText variant="label">{formatCourse(duel)}</AppText>
            </ListRow>
        </ContentCard>
    );
}
