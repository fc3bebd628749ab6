import type { LocalNotification } from "../../adapters/notifications";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";

/** Does nothing in the foreground, where a screen shows the same news. */
export function notifyInBackground({ adapters }: BaseServices, notification: LocalNotification): void {
    if (!adapters.lifecycle.isForeground())
        runInBackground("showNotification", adapters.notifications.showNotification(notification));
}
