// TODO: implement.
export const shopMigration = `SELECT 1`;
