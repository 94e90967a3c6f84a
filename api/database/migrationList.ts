import initialMigration from "./migrations/0000_initial_94c6b5.sql";

/** Append only: a released migration never changes. The length is the database format version. */
export const MIGRATIONS: readonly string[] = [initialMigration];
