import { DAY_MS, encodePolyline, getPeriod, HOUR_MS } from "@lapwing/core";
import { DEMO_ROUTES } from "../../shared/demoTown";
import type { DemoWorld } from "./demoWorld";

export async function seedEvents({ backend, demoAthlete, otherAthletes }: DemoWorld): Promise<void> {
    const getLocalTime = (dayOffset: number, hour: number): Date => {
        const day = getPeriod("day", backend.clock.now() + dayOffset * DAY_MS, demoAthlete.timeZone);
        return new Date(day.startTimeMs + hour * HOUR_MS);
    };
    const events = [
        {
            title: "Sunrise park run",
            description: "One easy lap at talking pace, then coffee. Meet at the fountain on the market square.",
            startsAt: getLocalTime(2, 7),
            route: DEMO_ROUTES.park,
            capacity: 20,
            participants: [demoAthlete, ...otherAthletes.slice(0, 3)],
        },
        {
            title: "Old town night run",
            description: "Through the lanes after dark, in three pace groups. Bring a head torch.",
            startsAt: getLocalTime(5, 20),
            route: DEMO_ROUTES.oldTown,
            capacity: 12,
            participants: otherAthletes.slice(1),
        },
        {
            title: "Coached intervals",
            description: "Four fast laps of the block in a small group, with a warm-up and drills.",
            startsAt: getLocalTime(9, 18.5),
            route: DEMO_ROUTES.block,
            capacity: otherAthletes.length,
            participants: otherAthletes,
        },
        {
            title: "Ring road social ride",
            description: "A steady ride where nobody gets dropped. Helmets are a must.",
            startsAt: getLocalTime(30, 10),
            route: DEMO_ROUTES.ringRoad,
            capacity: 40,
            participants: otherAthletes.slice(3),
        },
    ];
    for (const { route, participants, ...columns } of events) {
        const params = await backend.database
            .insertInto("events")
            .values({ ...columns, routePolyline: encodePolyline(route.path) })
            .returning("id")
            .executeTakeFirstOrThrow();
        await Promise.all(participants.map((athlete) => athlete.call("joinEvent", { params })));
    }
}
