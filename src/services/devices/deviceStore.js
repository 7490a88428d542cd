const secretKey = (id) => `device.${id}`;

/** Paired devices in the logbook. Their passwords go to `secrets`, never to the database. */
export const createDeviceStore = ({ db, secrets }) => ({
  list: async () => {
    const rows = await db.selectFrom("devices").selectAll().orderBy("addedAt").execute();
    return Promise.all(
      rows.map(async ({ optionsJson, ...row }) => ({
        ...row,
        options: {
          ...JSON.parse(optionsJson),
          // A password that the keychain cannot decrypt must not cost the whole list.
          ...JSON.parse((await secrets.read(secretKey(row.id)).catch(() => null)) ?? "{}"),
        },
      })),
    );
  },
  save: async ({ options: { password, wifiPassword, ...options }, ...record }) => {
    if (password || wifiPassword) {
      await secrets.write(secretKey(record.id), JSON.stringify({ password, wifiPassword }));
    } else await secrets.remove(secretKey(record.id));
    const row = { ...record, optionsJson: JSON.stringify(options) };
    await db
      .insertInto("devices")
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
  },
  remove: async (id) => {
    await db.deleteFrom("devices").where("id", "=", id).execute();
    await secrets.remove(secretKey(id));
  },
});
