// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedSegments(_world: DemoWorld): Promise<void> {}
