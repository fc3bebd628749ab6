// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedWays(_world: DemoWorld): Promise<void> {}
