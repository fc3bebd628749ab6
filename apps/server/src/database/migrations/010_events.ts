// TODO: implement.
export const eventsMigration = `SELECT 1`;
