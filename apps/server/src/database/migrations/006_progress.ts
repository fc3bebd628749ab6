// TODO: implement.
export const progressMigration = `SELECT 1`;
