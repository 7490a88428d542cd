import { z } from "zod";
import { newId } from "../../utils/ids.js";

export const PANES = ["map", "video", "delta"];
export const DEFAULT_LAYOUT = { axis: "distance", panes: PANES, channelIds: ["speedKph"] };

export const layoutNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "analysis:layout.nameMissing")
    .max(40, "analysis:layout.nameTooLong"),
});

export const listLayouts = async (db) => {
  const rows = await db.selectFrom("analysisLayouts").selectAll().orderBy("name").execute();
  return rows.map(({ id, name, panes, channelIds }) => {
    const { axis, shown } = JSON.parse(panes);
    return { id, name, axis, panes: shown, channelIds: JSON.parse(channelIds) };
  });
};

export const layoutNamed = (name, layouts) =>
  layouts.find((layout) => layout.name === name) ??
  layouts.find((layout) => layout.name.toLowerCase() === name.toLowerCase());

/** With the `id` of a saved layout, it replaces that one. */
export const saveLayout = (db, { id = newId(), name, axis, panes, channelIds }) => {
  const view = {
    name,
    panes: JSON.stringify({ axis, shown: panes }),
    channelIds: JSON.stringify(channelIds),
  };
  return db
    .insertInto("analysisLayouts")
    .values({ id, ...view })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(view))
    .execute();
};

export const deleteLayout = (db, id) =>
  db.deleteFrom("analysisLayouts").where("id", "=", id).execute();
