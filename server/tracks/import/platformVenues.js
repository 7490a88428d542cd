import { platformVenue } from "./venueFormats.js";

const PAGE_SIZE = 100;
const MOST_PAGES = 1000;
const TIMEOUT_MS = 30_000;

const fetchPage = async (url) => {
  const response = await fetch(url, {
    headers: { Accept: "application/json" },
    redirect: "manual",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error) => {
    throw new Error(`The platform cannot be reached: ${error.cause?.message ?? error.message}`);
  });
  if (!response.ok) throw new Error(`The platform answered ${response.status} for its venue list`);
  const page = await response.json().catch(() => null);
  if (!Array.isArray(page?.venues)) throw new Error("The platform's answer is not a venue list");
  return page;
};

/** Every venue at `apiUrl`, the address that the platform's `/venues` is under. */
export const fetchPlatformVenues = async (apiUrl) => {
  const first = new URL(
    `${apiUrl.replace(/\/+$/, "")}/venues?start=0&per_page=${PAGE_SIZE}&expand=1`,
  );
  const entries = [];
  const visited = new Set();
  for (let url = first; url;) {
    if (url.origin !== first.origin) {
      throw new Error(`The platform's next page is on another host, ${url.host}`);
    }
    // Without it the entries have no geometry.
    url.searchParams.set("expand", "1");
    if (visited.has(url.href) || visited.size >= MOST_PAGES) {
      throw new Error("The platform's venue list does not end");
    }
    visited.add(url.href);
    const { venues, nextURI } = await fetchPage(url);
    entries.push(...venues);
    url = nextURI && new URL(nextURI, url);
  }
  return { entries, toVenue: platformVenue };
};
