// TODO: implement.
import type { DemoWorld } from "./demoWorld";

export async function seedPlan(_world: DemoWorld): Promise<void> {}
