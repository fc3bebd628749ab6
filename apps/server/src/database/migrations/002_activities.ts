export const activitiesMigration = `
-- Drawn under the athlete's lock, so one athlete's numbers rise in commit order.
CREATE SEQUENCE activity_change_numbers;

CREATE TABLE activities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('run', 'ride')),
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
    time_zone text NOT NULL,
    stats jsonb NOT NULL,
    thumbnail_polylines text[] NOT NULL,
    unranked_reason text CHECK (unranked_reason IN ('tooFast', 'overlap')),
    change_number bigint NOT NULL DEFAULT nextval('activity_change_numbers')
);
CREATE INDEX activities_user_change ON activities (user_id, change_number);
CREATE INDEX activities_user_start ON activities (user_id, started_at DESC);

CREATE TABLE activity_tracks (
    activity_id uuid PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    encoded_points text NOT NULL,
    pauses jsonb NOT NULL,
    is_auto_pause_enabled boolean NOT NULL
);

-- month is null when the deletion arrived before the upload, which no other phone has seen.
CREATE TABLE activity_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    month date,
    change_number bigint NOT NULL DEFAULT nextval('activity_change_numbers'),
    PRIMARY KEY (user_id, id)
);
CREATE INDEX activity_tombstones_user_change ON activity_tombstones (user_id, change_number);
`;
