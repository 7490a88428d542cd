import { formatDateTime } from "../../../core/utils/format.js";

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const kindName = (t, kind) => t([`cloud:items.${kind}`, "cloud:items.other"]);

/** Such as "Session: Spa, 3 May 14:05". */
export const itemLabel = (t, { kind, about }) => {
  const name = [about?.title, about?.startedAt && formatDateTime(about.startedAt)];
  return [kindName(t, kind), name.filter(Boolean).join(", ")].filter(Boolean).join(": ");
};
