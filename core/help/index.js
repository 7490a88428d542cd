import { cloudPages } from "./cloud.js";
import { devicePages } from "./devices.js";
import { drivingPages } from "./driving.js";
import { logPages } from "./logs.js";
import { reviewPages } from "./review.js";
import { startPages } from "./start.js";
import { streamingPages } from "./streaming.js";
import { supportPages } from "./support.js";

/**
 * The one source of the app's help and the server's guide. A page is `{id, title, summary, keywords,
 * screens, related, sections}`, and a section is `{heading, text, steps, points}`, all plain text.
 * `screens` names the routes whose "?" opens the page. Words in “curly quotes” are the app's own
 * labels, and a test checks that it still has them.
 */
export const HELP_GROUPS = [
  { title: "Before you drive", topic: "other", pages: startPages },
  { title: "On track", topic: "timing", pages: drivingPages },
  { title: "Devices", topic: "devices", pages: devicePages },
  { title: "After the session", topic: "analysis", pages: [...reviewPages, ...logPages] },
  { title: "Pit crew", topic: "cloud", pages: streamingPages },
  { title: "Cloud and your data", topic: "cloud", pages: cloudPages },
  { title: "Support", topic: "other", pages: supportPages },
];

export const HELP_PAGES = HELP_GROUPS.flatMap((group) => group.pages);

/** The topic of a ticket that is begun from this page. */
export const topicOfPage = (page) =>
  page.topic ?? HELP_GROUPS.find(({ pages }) => pages.includes(page)).topic;

/** The page with this id, or the one for this route. */
export const findHelpPage = (idOrRoute) =>
  HELP_PAGES.find(({ id, screens = [] }) => id === idOrRoute || screens.includes(idOrRoute));
