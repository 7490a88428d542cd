import { Migrator, SqliteAdapter } from "kysely";
import { t } from "../text/i18n.js";

/** SQLite can roll a schema change back, so a kill during an upgrade leaves the old version whole. */
export class AtomicSqliteAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class NewerDataError extends Error {
  constructor() {
    super(t("common:errors.newerData"));
    this.name = "NewerDataError";
  }
}

/**
 * Applies the numbered `migrations` that `db` lacks, each as `up(db, surroundings)`. Data from a
 * newer version is left untouched.
 */
export const migrate = async (db, migrations, surroundings) => {
  const steps = Object.entries(migrations).map(([name, { up }]) => [
    name,
    { up: (trx) => up(trx, surroundings) },
  ]);
  const getMigrations = async () => Object.fromEntries(steps);
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new NewerDataError();
  }
  if (error) throw error;
};
