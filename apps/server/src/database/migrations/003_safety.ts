export const safetyMigration = `
CREATE TABLE emergency_contacts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sort_index integer NOT NULL CHECK (sort_index BETWEEN 0 AND 4),
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL CHECK (phone ~ '^[+][1-9][0-9]{6,14}$'),
    PRIMARY KEY (user_id, sort_index)
);
`;
