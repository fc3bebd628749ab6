import type { Units } from "@lapwing/core";
import type { Generated } from "kysely";

export type AccountsTables = {
    users: {
        id: Generated<string>;
        email: string;
        displayName: Generated<string>;
        /** `foldText(displayName)`. */
        searchName: Generated<string>;
        avatarKey: string | null;
        units: Units;
        countryCode: string | null;
        currency: string;
        timeZone: string;
        privacySeed: Generated<string>;
        createdAt: Date;
        /** Set while the account waits to be purged. Other athletes must not see such a user. */
        deletedAt: Date | null;
    };
    signInCodes: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
    sessions: { id: Generated<string>; userId: string; refreshTokenHash: string; expiresAt: Date };
};
