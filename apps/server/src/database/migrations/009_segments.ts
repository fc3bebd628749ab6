// TODO: implement.
export const segmentsMigration = `SELECT 1`;
