import { ownerKey } from "../owners.js";

/** Two owners may each have a job with one `id`, so a job is stored under its `key`. */
export const jobKey = ({ owner, id }) => `${ownerKey(owner)} ${id}`;

/** The queue's jobs, in memory for reading and in the logbook for the next start. */
export const createJobStore = (db, onChange) => {
  const jobs = new Map();
  let loading = null;

  const write = async (job) => {
    jobs.set(job.key, job);
    onChange();
    const json = JSON.stringify(job);
    await db
      .insertInto("transfers")
      .values({ id: job.key, createdAt: job.createdAt, job: json })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ job: json }))
      .execute();
  };

  const insert = (job) => write({ ...job, key: jobKey(job) });

  const remove = async (key) => {
    jobs.delete(key);
    onChange();
    await db.deleteFrom("transfers").where("id", "=", key).execute();
  };

  const read = async () => {
    const rows = await db.selectFrom("transfers").selectAll().orderBy("createdAt").execute();
    for (const { id, job } of rows) jobs.set(id, { ...JSON.parse(job), key: id });
    onChange();
  };

  return {
    get: (key) => jobs.get(key),
    all: () => [...jobs.values()],
    load: () => (loading ??= read()),
    insert,
    remove,
    /** Does nothing to a job that was removed meanwhile. */
    update: async (key, changes) => {
      if (jobs.has(key)) await write({ ...jobs.get(key), ...changes });
    },
    /** Version 0.1.0 stored a job's user, and not its server. */
    adopt: async (owner) => {
      for (const job of [...jobs.values()]) {
        if (job.owner.server !== undefined || job.owner.userId !== owner.userId) continue;
        await insert({ ...job, owner });
        await remove(job.key);
      }
    },
  };
};
