export const progressMigration = `
-- One row for each activity that earns XP: what it is scored on, and the resulting entries.
CREATE TABLE xp_ledger (
    activity_id uuid PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    local_date date NOT NULL,
    distance_m bigint NOT NULL,
    challenges jsonb NOT NULL,
    has_claimed_segment boolean NOT NULL,
    is_double_xp boolean NOT NULL,
    entries jsonb NOT NULL
);
CREATE INDEX xp_ledger_user_date ON xp_ledger (user_id, local_date);

-- The sums of the ledger. The start_date of the all-time period is 1970-01-01.
CREATE TABLE xp_totals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    period text COLLATE "C" NOT NULL CHECK (period IN ('week', 'month', 'allTime')),
    start_date date NOT NULL,
    xp bigint NOT NULL,
    PRIMARY KEY (user_id, period, start_date)
);
CREATE INDEX xp_totals_ranking ON xp_totals (period, start_date, xp DESC, user_id);

-- A histogram of xp_totals, so that a rank does not count every athlete ahead. A bucket starts at each square number.
-- It can have several rows, which add up: a transaction merges only the unlocked ones, so it never waits for another.
CREATE TABLE xp_buckets (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    period text COLLATE "C" NOT NULL,
    start_date date NOT NULL,
    min_xp bigint NOT NULL,
    athlete_count integer NOT NULL
);
CREATE INDEX xp_buckets_ranking ON xp_buckets (period, start_date, min_xp);

CREATE FUNCTION update_xp_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    WITH changes AS (
        SELECT period, start_date, (floor(sqrt(xp)) ^ 2)::bigint AS min_xp, sum(TG_ARGV[0]::integer) AS athlete_count
        FROM changed_totals GROUP BY 1, 2, 3
    ), merged_rows AS (
        DELETE FROM xp_buckets WHERE id = ANY(array(
            SELECT id FROM xp_buckets JOIN changes USING (period, start_date, min_xp)
            FOR UPDATE OF xp_buckets SKIP LOCKED
        ))
        RETURNING period, start_date, min_xp, athlete_count
    )
    INSERT INTO xp_buckets (period, start_date, min_xp, athlete_count)
    SELECT period, start_date, min_xp, sum(athlete_count) FROM (TABLE changes UNION ALL TABLE merged_rows) AS counts
    GROUP BY 1, 2, 3 HAVING sum(athlete_count) <> 0;
    RETURN NULL;
END $$;
CREATE TRIGGER add_inserted AFTER INSERT ON xp_totals
    REFERENCING NEW TABLE AS changed_totals EXECUTE FUNCTION update_xp_buckets('1');
CREATE TRIGGER add_updated AFTER UPDATE ON xp_totals
    REFERENCING NEW TABLE AS changed_totals EXECUTE FUNCTION update_xp_buckets('1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON xp_totals
    REFERENCING OLD TABLE AS changed_totals EXECUTE FUNCTION update_xp_buckets('-1');
CREATE TRIGGER subtract_deleted AFTER DELETE ON xp_totals
    REFERENCING OLD TABLE AS changed_totals EXECUTE FUNCTION update_xp_buckets('-1');

CREATE TABLE streaks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    first_date date NOT NULL,
    last_date date NOT NULL CHECK (last_date >= first_date),
    day_count integer NOT NULL GENERATED ALWAYS AS (last_date - first_date + 1) STORED,
    PRIMARY KEY (user_id, last_date)
);
CREATE INDEX streaks_length ON streaks (user_id, day_count);

-- A row is revoked and never deleted, so that its source (a level, or one week's quest) yields one power-up ever.
CREATE TABLE power_ups (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('doubleXp', 'streakShield')),
    level integer,
    activity_id uuid REFERENCES activities ON DELETE SET NULL,
    earned_on date NOT NULL,
    is_revoked boolean NOT NULL DEFAULT false,
    expires_at timestamptz CHECK (expires_at IS NULL OR kind = 'doubleXp'),
    covered_date date CHECK (covered_date IS NULL OR kind = 'streakShield'),
    is_available boolean NOT NULL
        GENERATED ALWAYS AS (NOT is_revoked AND expires_at IS NULL AND covered_date IS NULL) STORED,
    PRIMARY KEY (user_id, source)
);
CREATE INDEX power_ups_activity ON power_ups (activity_id);
CREATE INDEX power_ups_available ON power_ups (user_id, kind, earned_on) WHERE is_available;
CREATE INDEX power_ups_expiry ON power_ups (user_id, expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX power_ups_covered_date ON power_ups (user_id, covered_date) WHERE covered_date IS NOT NULL;

-- earned_at is null while the badge is locked.
CREATE TABLE badges (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code text NOT NULL,
    counter bigint NOT NULL,
    earned_at timestamptz,
    activity_id uuid REFERENCES activities ON DELETE SET NULL,
    PRIMARY KEY (user_id, code)
);
CREATE INDEX badges_activity ON badges (activity_id);

CREATE TABLE training_plans (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code text NOT NULL,
    started_at timestamptz NOT NULL
);

-- The completed sessions of a plan.
CREATE TABLE plan_sessions (
    user_id uuid NOT NULL REFERENCES training_plans ON DELETE CASCADE,
    session_index integer NOT NULL,
    activity_id uuid NOT NULL UNIQUE REFERENCES activities ON DELETE CASCADE,
    PRIMARY KEY (user_id, session_index)
);
`;
