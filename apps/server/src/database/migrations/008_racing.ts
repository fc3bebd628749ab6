export const racingMigration = `
-- Times are epoch milliseconds, as in the progress reports that they are compared with.
CREATE TABLE duels (
    id uuid PRIMARY KEY,
    inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (invitee_id <> inviter_id),
    type text NOT NULL CHECK (type IN ('run', 'ride')),
    distance_m integer NOT NULL,
    created_at_ms bigint NOT NULL,
    starts_at_ms bigint,
    status text NOT NULL CHECK (status IN ('invited', 'live', 'done', 'declined', 'expired')),
    end_reason text,
    winner_id uuid CHECK (winner_id IN (inviter_id, invitee_id)),
    progress jsonb NOT NULL,
    CHECK ((status = 'done') = (winner_id IS NOT NULL))
) WITH (fillfactor = 70);
CREATE INDEX duels_inviter ON duels (inviter_id, created_at_ms DESC, id DESC);
CREATE INDEX duels_invitee ON duels (invitee_id, created_at_ms DESC, id DESC);
CREATE INDEX duels_open_inviter ON duels (inviter_id) WHERE status IN ('invited', 'live');
CREATE INDEX duels_open_invitee ON duels (invitee_id) WHERE status IN ('invited', 'live');

CREATE TABLE push_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    content jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    is_announced boolean NOT NULL DEFAULT false
);
CREATE INDEX push_messages_user ON push_messages (user_id, created_at);
CREATE INDEX push_messages_athlete ON push_messages (athlete_id);
CREATE INDEX push_messages_age ON push_messages (is_announced, created_at);

-- @socket.io/postgres-adapter prescribes this table, for packets that exceed a NOTIFY payload.
CREATE TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz DEFAULT now(),
    payload bytea
);
`;
