const SAVE_EVERY_MS = 2000;

/** The local calendar month, as "2027-01". */
export const monthOf = (epochMs) => {
  const date = new Date(epochMs);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, "0")}`;
};

/** Rows of `{month, kind, mobileBytes, unmeteredBytes}`, the newest month first. */
export const listUsage = (db) =>
  db.selectFrom("dataUsage").selectAll().orderBy("month", "desc").execute();

/** The ledger by month, this month first. */
export const listUsageByMonth = async (db) => {
  const rows = await listUsage(db);
  const months = new Set([monthOf(Date.now()), ...rows.map(({ month }) => month)]);
  return [...months].map((month) => {
    const kinds = rows.filter((row) => row.month === month);
    const total = (column) => kinds.reduce((sum, row) => sum + row[column], 0);
    return {
      month,
      kinds,
      mobileBytes: total("mobileBytes"),
      unmeteredBytes: total("unmeteredBytes"),
    };
  });
};

const addUsage = (db, rows) =>
  db
    .insertInto("dataUsage")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["month", "kind"]).doUpdateSet((eb) => ({
        mobileBytes: eb("dataUsage.mobileBytes", "+", eb.ref("excluded.mobileBytes")),
        unmeteredBytes: eb("dataUsage.unmeteredBytes", "+", eb.ref("excluded.unmeteredBytes")),
      })),
    )
    .execute();

/** Counts bytes by kind and month. Counting never waits for the disk. */
export const createUsageLedger = ({ db, onError, now = Date.now }) => {
  const mobileByMonth = new Map();
  let unsaved = [];
  let timer = null;

  const addMobile = ({ month, mobileBytes }) =>
    mobileByMonth.set(month, (mobileByMonth.get(month) ?? 0) + mobileBytes);

  const hold = (row) => {
    const held = unsaved.find(({ month, kind }) => month === row.month && kind === row.kind);
    if (!held) return unsaved.push(row);
    held.mobileBytes += row.mobileBytes;
    held.unmeteredBytes += row.unmeteredBytes;
  };

  const save = async () => {
    clearTimeout(timer);
    timer = null;
    const rows = unsaved;
    unsaved = [];
    if (rows.length === 0) return;
    await addUsage(db, rows).catch((error) => {
      rows.forEach(hold);
      onError(error);
    });
  };

  return {
    load: async () => (await listUsage(db)).forEach(addMobile),
    save,
    mobileBytesUsed: () => mobileByMonth.get(monthOf(now())) ?? 0,
    record: ({ kind, bytes, metered }) => {
      const row = {
        month: monthOf(now()),
        kind,
        mobileBytes: metered ? bytes : 0,
        unmeteredBytes: metered ? 0 : bytes,
      };
      addMobile(row);
      hold(row);
      timer ??= setTimeout(save, SAVE_EVERY_MS);
    },
  };
};
