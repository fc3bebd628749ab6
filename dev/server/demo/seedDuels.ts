// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedDuels(_world: DemoWorld): Promise<void> {}
