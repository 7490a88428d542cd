import { t } from "../../../../core/text/i18n.js";
import { KEYED_SETTINGS, PHONE_ONLY_SETTINGS } from "./backedUp.js";
import { createPrintMemo, without } from "./rows.js";

export const SETTING = "setting";

/** The settings that the driver has changed, as items. `settings` is `{get, set}` by key. */
export const settingItems = (settings) => {
  const print = createPrintMemo();
  const partsOf = (key) => {
    const [value, phoneOnly] = [settings.get()[key], PHONE_ONLY_SETTINGS[key]];
    if (value === undefined || phoneOnly === true) return null;
    if (KEYED_SETTINGS.includes(key)) return value;
    return { value: phoneOnly ? without(value, phoneOnly) : value };
  };
  return {
    tables: [],
    list: async () =>
      Object.keys(settings.get())
        .filter(partsOf)
        .map((key) => ({ key, print: print(key, partsOf(key)) })),
    describe: async (_db, key) => ({ title: t(`cloud:backup.settings.${key}`, key) }),
    read: async (_db, key) => partsOf(key),
    write: async (_trx, { key }, parts) => {
      const value = KEYED_SETTINGS.includes(key) ? parts : parts.value;
      const phoneOnly = PHONE_ONLY_SETTINGS[key];
      if (phoneOnly === true) throw new Error(t("cloud:errors.notRestorable"));
      const own = settings.get()[key];
      await settings.set(key, phoneOnly ? { ...own, ...without(value, phoneOnly) } : value);
    },
  };
};
