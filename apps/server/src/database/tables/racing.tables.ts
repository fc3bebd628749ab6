import type { QueuedPushMessage } from "@lapwing/core";
import type { Generated } from "kysely";
import type { DuelState } from "../../features/duels/duelReducer";

export type RacingTables = {
    duels: DuelState;
    pushMessages: {
        id: Generated<string>;
        userId: string;
        /** Whom the message is about. */
        athleteId: string;
        content: Omit<QueuedPushMessage, "id" | "athlete">;
        createdAt: Date;
        /** Whether the user's sockets were told. A phone that connects later reads the list by itself. */
        isAnnounced: Generated<boolean>;
    };
};
