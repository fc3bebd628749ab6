export const activitiesMigration = `
CREATE TABLE activities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('run', 'ride')),
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
    time_zone text NOT NULL,
    stats jsonb NOT NULL,
    thumbnail_polylines text[] NOT NULL,
    unranked_reason text CHECK (unranked_reason IN ('tooFast', 'overlap'))
);
CREATE INDEX activities_user_start ON activities (user_id, started_at DESC);

CREATE TABLE activity_tracks (
    activity_id uuid PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    encoded_points text NOT NULL,
    pauses jsonb NOT NULL,
    is_auto_pause_enabled boolean NOT NULL
);
`;
