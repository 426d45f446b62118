import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** One step for each schema version after 1. A released step never changes. */
export const migrations = schemaMigrations({ migrations: [] });
