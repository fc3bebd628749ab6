// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedOrders(_world: DemoWorld): Promise<void> {}
