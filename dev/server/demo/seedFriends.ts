// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedFriends(_world: DemoWorld): Promise<void> {}
