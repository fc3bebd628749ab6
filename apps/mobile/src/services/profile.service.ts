import type { ProfileChanges } from "@lapwing/core";
import type { BaseServices } from "./createBaseServices";

export class ProfileService {
    constructor(private readonly base: BaseServices) {
        // Periods follow the athlete's time zone, and the response brings changes made on another phone.
        base.connection.addSyncTask("syncProfile", () =>
            this.updateProfile({ timeZone: base.adapters.locale.getTimeZone() }),
        );
    }

    async updateProfile(changes: ProfileChanges): Promise<void> {
        await this.base.session.setProfile(await this.base.api.call("updateProfile", { body: changes }));
    }
}
