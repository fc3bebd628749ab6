export const segmentsMigration = `
CREATE TABLE segments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('run', 'ride')),
    polyline text NOT NULL,
    length_m double precision NOT NULL,
    start_position point NOT NULL,
    end_position point NOT NULL
);
CREATE INDEX segments_creator ON segments (creator_id);
CREATE INDEX segments_start ON segments USING gist (start_position);
CREATE INDEX segments_end ON segments USING gist (end_position);

CREATE TABLE segment_efforts (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    segment_id uuid NOT NULL REFERENCES segments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    elapsed_s bigint NOT NULL
);
CREATE INDEX segment_efforts_user ON segment_efforts (user_id, segment_id, elapsed_s, id);
CREATE INDEX segment_efforts_segment ON segment_efforts (segment_id);
CREATE INDEX segment_efforts_activity ON segment_efforts (activity_id);

-- Each athlete's best effort, so that reading a board costs the same however many efforts there are.
CREATE TABLE segment_bests (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    segment_id uuid NOT NULL REFERENCES segments ON DELETE CASCADE,
    effort_id bigint NOT NULL UNIQUE REFERENCES segment_efforts ON DELETE CASCADE,
    elapsed_s bigint NOT NULL,
    PRIMARY KEY (user_id, segment_id)
);
CREATE INDEX segment_bests_board ON segment_bests (segment_id, elapsed_s, effort_id) INCLUDE (user_id);
`;
