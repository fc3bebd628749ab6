// TODO: implement.
export const racingMigration = `SELECT 1`;
