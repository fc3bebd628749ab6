// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedPosts(_world: DemoWorld): Promise<void> {}
