export const communityMigration = `
CREATE TABLE posts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('activity', 'photo', 'win')),
    text text NOT NULL CHECK (char_length(text) <= 500),
    activity_id uuid REFERENCES activities ON DELETE CASCADE,
    -- The public copy of the activity. The feed reads only this, so it cannot return a true start or end.
    activity jsonb CHECK ((activity IS NULL) = (activity_id IS NULL)),
    duel_distance_m integer,
    like_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    is_hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX posts_feed ON posts (created_at, id);
CREATE INDEX posts_user ON posts (user_id);
CREATE INDEX posts_activity ON posts (activity_id);

CREATE TABLE photos (
    key text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The row outlives its post, so that a job finds the file and removes it.
    post_id uuid REFERENCES posts ON DELETE SET NULL,
    sort_index smallint NOT NULL DEFAULT 0,
    is_avatar boolean NOT NULL DEFAULT false,
    -- From this time on, the photo is removed unless it is in a post or is an avatar.
    expires_at timestamptz NOT NULL
);
CREATE INDEX photos_user ON photos (user_id, is_avatar);
CREATE INDEX photos_post ON photos (post_id);
CREATE INDEX photos_unused ON photos (expires_at) WHERE post_id IS NULL AND NOT is_avatar;

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 300),
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_post ON comments (post_id, created_at, id);
CREATE INDEX comments_user ON comments (user_id);

CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user ON likes (user_id);

-- A trigger, so that the counts also follow the cascade of an account's deletion.
CREATE FUNCTION update_post_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
    UPDATE posts SET
        like_count = like_count + CASE TG_TABLE_NAME WHEN 'likes' THEN delta ELSE 0 END,
        comment_count = comment_count + CASE TG_TABLE_NAME WHEN 'comments' THEN delta ELSE 0 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END $$;
CREATE TRIGGER update_post_counts AFTER INSERT OR DELETE ON likes FOR EACH ROW EXECUTE FUNCTION update_post_counts();
CREATE TRIGGER update_post_counts AFTER INSERT OR DELETE ON comments FOR EACH ROW EXECUTE FUNCTION update_post_counts();

CREATE TABLE reports (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX reports_user ON reports (user_id);
`;
