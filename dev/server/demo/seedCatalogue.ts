// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedCatalogue(_world: DemoWorld): Promise<void> {}
