export const eventsMigration = `
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (btrim(title) <> '' AND char_length(title) <= 80),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
    -- Whole seconds, because a page cursor cannot hold microseconds.
    starts_at timestamptz(0) NOT NULL CHECK (starts_at BETWEEN '2000-01-01Z' AND '2200-01-01Z'),
    -- At least two pairs of a latitude (up to 5 characters) and a longitude (up to 6).
    route_polyline text NOT NULL
        CHECK (char_length(route_polyline) <= 10000 AND route_polyline ~ '^([_-~]{0,4}[?-^][_-~]{0,5}[?-^]){2,}$'),
    capacity integer NOT NULL CHECK (capacity > 0),
    participant_count integer NOT NULL DEFAULT 0,
    CONSTRAINT events_within_capacity CHECK (participant_count <= capacity)
);
CREATE INDEX events_start ON events (starts_at, id);

CREATE TABLE event_participants (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_participants_user ON event_participants (user_id);

-- The update locks the event's row, so events_within_capacity holds under concurrent joins.
CREATE FUNCTION count_event_participants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE events SET participant_count = participant_count - 1 WHERE id = OLD.event_id;
    UPDATE events SET participant_count = participant_count + 1 WHERE id = NEW.event_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER event_participants_count AFTER INSERT OR UPDATE OR DELETE ON event_participants
    FOR EACH ROW EXECUTE FUNCTION count_event_participants();
`;
