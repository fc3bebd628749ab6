import type { AccountsTables } from "./accounts.tables";
import type { ActivitiesTables } from "./activities.tables";
import type { ChallengesTables } from "./challenges.tables";
import type { CommunityTables } from "./community.tables";
import type { EventsTables } from "./events.tables";
import type { FriendsTables } from "./friends.tables";
import type { ProgressTables } from "./progress.tables";
import type { RacingTables } from "./racing.tables";
import type { SafetyTables } from "./safety.tables";
import type { SegmentsTables } from "./segments.tables";
import type { ShopTables } from "./shop.tables";

export type Tables = AccountsTables &
    ActivitiesTables &
    SafetyTables &
    ShopTables &
    ChallengesTables &
    ProgressTables &
    FriendsTables &
    RacingTables &
    SegmentsTables &
    EventsTables &
    CommunityTables;
