import type { DevBackend } from "../startDevBackend";
import type { TestAthlete } from "../testClient";

/** What each part of the demo data is seeded with. Seeding goes through the API wherever a route exists. */
export type DemoWorld = { backend: DevBackend; demoAthlete: TestAthlete; otherAthletes: TestAthlete[] };
