/** The queue's jobs, in memory for reading and in the logbook for the next start. */
export const createJobStore = (db, onChange) => {
  const jobs = new Map();

  const write = async (job) => {
    jobs.set(job.id, job);
    onChange();
    const json = JSON.stringify(job);
    await db
      .insertInto("transfers")
      .values({ id: job.id, createdAt: job.createdAt, job: json })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ job: json }))
      .execute();
  };

  return {
    get: (id) => jobs.get(id),
    all: () => [...jobs.values()],
    load: async () => {
      const rows = await db.selectFrom("transfers").selectAll().orderBy("createdAt").execute();
      for (const { id, job } of rows) if (!jobs.has(id)) jobs.set(id, JSON.parse(job));
      onChange();
    },
    insert: write,
    /** Does nothing to a job that was removed meanwhile. */
    update: async (id, changes) => {
      if (jobs.has(id)) await write({ ...jobs.get(id), ...changes });
    },
    remove: async (id) => {
      await db.deleteFrom("transfers").where("id", "=", id).execute();
      jobs.delete(id);
      onChange();
    },
  };
};
