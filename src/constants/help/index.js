import { cloudPages } from "./cloud.js";
import { devicePages } from "./devices.js";
import { drivingPages } from "./driving.js";
import { reviewPages } from "./review.js";
import { startPages } from "./start.js";
import { supportPages } from "./support.js";

/**
 * The one source of the app's help and the server's guide. A page is `{id, title, summary, keywords,
 * screens, related, sections}`, and a section is `{heading, text, steps, points}`, all plain text.
 * `screens` names the routes whose "?" opens the page.
 */
export const HELP_GROUPS = [
  { title: "Before you drive", icon: "flag-checkered", pages: startPages },
  { title: "On track", icon: "timer-outline", pages: drivingPages },
  { title: "Devices", icon: "bluetooth", pages: devicePages },
  { title: "After the session", icon: "chart-line", pages: reviewPages },
  { title: "Cloud and your data", icon: "cloud-outline", pages: cloudPages },
  { title: "Support", icon: "lifebuoy", pages: supportPages },
];

export const HELP_PAGES = HELP_GROUPS.flatMap((group) => group.pages);

/** The page with this id, or the one for this route. */
export const findHelpPage = (idOrRoute) =>
  HELP_PAGES.find(({ id, screens = [] }) => id === idOrRoute || screens.includes(idOrRoute));
