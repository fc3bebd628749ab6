export const friendsMigration = `
-- A request is one pending row from its sender. An accepted friendship is a row in each direction.
CREATE TABLE friendships (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    friend_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (friend_id <> user_id),
    status text NOT NULL CHECK (status IN ('pending', 'accepted')),
    PRIMARY KEY (user_id, friend_id)
);
CREATE INDEX friendships_friend ON friendships (friend_id);

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_user_id <> user_id),
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX blocks_blocked_user ON blocks (blocked_user_id);

-- pg_trgm ships with PostgreSQL and is a trusted extension, so the owner of the database can create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_name_prefix ON users (search_name COLLATE "C");
CREATE INDEX users_name_trigrams ON users USING gin (search_name gin_trgm_ops);
`;
