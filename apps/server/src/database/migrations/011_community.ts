// TODO: implement.
export const communityMigration = `SELECT 1`;
