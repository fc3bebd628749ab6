import { DEMO_ATHLETE_NAMES, getTestEmail } from "../../shared/testLogins";
import type { DevBackend } from "../startDevBackend";
import { signInAthlete } from "../testClient";
import type { DemoWorld } from "./demoWorld";
import { seedActivities } from "./seedActivities";
import { seedCatalogue } from "./seedCatalogue";
import { seedDuels } from "./seedDuels";
import { seedEvents } from "./seedEvents";
import { seedFriends } from "./seedFriends";
import { seedOrders } from "./seedOrders";
import { seedPlan } from "./seedPlan";
import { seedPosts } from "./seedPosts";
import { seedSegments } from "./seedSegments";
import { seedWays } from "./seedWays";

/** Does nothing when the demo account exists. */
export async function seedDemoData(backend: DevBackend): Promise<void> {
    const emails = DEMO_ATHLETE_NAMES.map(getTestEmail);
    if (await backend.database.selectFrom("users").select("id").where("email", "in", emails).executeTakeFirst()) return;

    const [demoName, ...otherNames] = DEMO_ATHLETE_NAMES;
    const world: DemoWorld = {
        backend,
        demoAthlete: await signInAthlete(backend, demoName),
        otherAthletes: await Promise.all(otherNames.map((name) => signInAthlete(backend, name))),
    };
    await seedWays(world);
    await seedFriends(world);
    // Segments are cut from the first week's activities, so that the later ones set times on them.
    await seedActivities(world, 42, 36);
    await seedSegments(world);
    await seedActivities(world, 35, 8);
    await seedPlan(world);
    await seedActivities(world, 7, 1);
    await seedDuels(world);
    await seedEvents(world);
    await seedPosts(world);
    await seedCatalogue(world);
    await seedOrders(world);
    backend.mailer.messages.length = 0;
}
