import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AsyncContent } from "../../../components/AsyncContent";
import { useDuel } from "../../../hooks/racing/useDuels";
import { DuelInviteSection } from "../sections/DuelInviteSection";
import { DuelResultSection } from "../sections/DuelResultSection";
import { LiveDuelSection } from "../sections/LiveDuelSection";

type Props = StaticScreenProps<{ duelId: string; isFriendOffline?: boolean }>;

export function DuelScreen({ route: { params } }: Props): ReactNode {
    return (
        <AsyncContent query={useDuel(params.duelId)}>
            {(duel) => {
                if (duel.status === "invited")
                    return <DuelInviteSection duel={duel} isFriendOffline={params.isFriendOffline} />;
                return duel.status === "live" ? <LiveDuelSection duel={duel} /> : <DuelResultSection duel={duel} />;
            }}
        </AsyncContent>
    );
}
