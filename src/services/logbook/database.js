import EventEmitter from "eventemitter3";
import { createLogbook } from "./createLogbook.js";
import { ExpoSqliteDialect } from "./expoSqliteDialect.js";

/** Emits `write` with the table's name. */
export const logbookEvents = new EventEmitter();

export const db = createLogbook(new ExpoSqliteDialect("logbook.sqlite"), (table) =>
  logbookEvents.emit("write", table),
);
