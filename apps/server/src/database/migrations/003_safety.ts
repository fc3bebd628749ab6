export const safetyMigration = `
CREATE TABLE emergency_contacts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sort_index integer NOT NULL CHECK (sort_index BETWEEN 0 AND 4),
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL CHECK (phone ~ '^[+][1-9][0-9]{6,14}$'),
    PRIMARY KEY (user_id, sort_index)
);

CREATE TABLE live_shares (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    stop_key uuid NOT NULL UNIQUE,
    started_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX live_shares_user ON live_shares (user_id);
CREATE INDEX live_shares_expiry ON live_shares (expires_at);

CREATE TABLE live_share_positions (
    share_id uuid NOT NULL REFERENCES live_shares ON DELETE CASCADE,
    slot_index integer NOT NULL,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision,
    PRIMARY KEY (share_id, slot_index)
);

CREATE TABLE live_share_texts (
    share_id uuid NOT NULL REFERENCES live_shares ON DELETE CASCADE,
    phone text NOT NULL,
    is_sent boolean NOT NULL DEFAULT false,
    PRIMARY KEY (share_id, phone)
);
`;
