import type { Generated, GeneratedAlways } from "kysely";

export type EventsTables = {
    events: {
        id: Generated<string>;
        title: string;
        description: Generated<string>;
        startsAt: Date;
        routePolyline: string;
        capacity: number;
        /** Maintained by a trigger on `eventParticipants`. */
        participantCount: GeneratedAlways<number>;
    };
    eventParticipants: { eventId: string; userId: string };
};
