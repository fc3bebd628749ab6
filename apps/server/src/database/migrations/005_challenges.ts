// TODO: implement.
export const challengesMigration = `SELECT 1`;
