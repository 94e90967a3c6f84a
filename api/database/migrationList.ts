import initialMigration from "./migrations/0000_initial_38069b.sql";

/** Append only: a released migration never changes. The length is the database format version. */
export const MIGRATIONS: readonly string[] = [initialMigration];
