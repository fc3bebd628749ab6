import { accountsMigration } from "./001_accounts";
import { activitiesMigration } from "./002_activities";
import { safetyMigration } from "./003_safety";
import { shopMigration } from "./004_shop";
import { challengesMigration } from "./005_challenges";
import { progressMigration } from "./006_progress";
import { friendsMigration } from "./007_friends";
import { racingMigration } from "./008_racing";
import { segmentsMigration } from "./009_segments";
import { eventsMigration } from "./010_events";
import { communityMigration } from "./011_community";

/** Applied in name order. A released script never changes; append a new one. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
    "001_accounts": accountsMigration,
    "002_activities": activitiesMigration,
    "003_safety": safetyMigration,
    "004_shop": shopMigration,
    "005_challenges": challengesMigration,
    "006_progress": progressMigration,
    "007_friends": friendsMigration,
    "008_racing": racingMigration,
    "009_segments": segmentsMigration,
    "010_events": eventsMigration,
    "011_community": communityMigration,
};
