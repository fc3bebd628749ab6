export const challengesMigration = `
-- One row for each section of an OpenStreetMap way between two junctions: an edge of the routing graph.
CREATE TABLE way_sections (
    osm_way_id bigint NOT NULL,
    section_index integer NOT NULL,
    name text,
    start_node_id bigint NOT NULL,
    end_node_id bigint NOT NULL,
    start_position point NOT NULL,
    polyline text NOT NULL,
    length_m real NOT NULL,
    cost_factor real NOT NULL,
    bicycle_direction text NOT NULL CHECK (bicycle_direction IN ('both', 'forward', 'backward', 'none')),
    PRIMARY KEY (osm_way_id, section_index)
);
CREATE INDEX way_sections_start ON way_sections USING gist (start_position);

CREATE TABLE challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    week_start_date date NOT NULL,
    sort_index integer NOT NULL,
    starts_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    title text NOT NULL,
    route_polyline text NOT NULL,
    length_m double precision NOT NULL,
    osm_way_ids bigint[] NOT NULL,
    start_way_name text,
    is_loop boolean NOT NULL,
    is_bicycle_allowed boolean NOT NULL,
    xp integer NOT NULL,
    activity_id uuid REFERENCES activities ON DELETE CASCADE,
    UNIQUE (user_id, week_start_date, sort_index)
);
CREATE INDEX challenges_open ON challenges (user_id, expires_at) WHERE activity_id IS NULL;
CREATE INDEX challenges_activity ON challenges (activity_id) WHERE activity_id IS NOT NULL;
`;
