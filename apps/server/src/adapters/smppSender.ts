// TODO: implement.
import type { SmsSender } from "./smsSender";

export function createSmppSender(_url: string): SmsSender {
    throw new Error("not implemented");
}
