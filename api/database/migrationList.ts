import initialMigration from "./migrations/0000_initial.sql";

/** Append only: a released migration never changes. The length is the database format version. */
export const MIGRATIONS: readonly string[] = [initialMigration];
