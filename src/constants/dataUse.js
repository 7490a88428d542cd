export const MB = 1_000_000;

/** Each kind of traffic, and where it may go until the user says otherwise. */
const DEFAULT_RULES = {
  api: "any",
  ticket: "any",
  live: "any",
  log: "capped",
  attachment: "capped",
  video: "unmetered",
  export: "unmetered",
};

export const TRAFFIC_KINDS = Object.keys(DEFAULT_RULES);

/** On any network; on mobile data until the month's cap; never on mobile data. */
export const RULES = ["any", "capped", "unmetered"];

export const CAP_CHOICES_MB = [50, 100, 200, 500, 1000, 2000, 5000];

export const DEFAULT_POLICY = {
  rules: DEFAULT_RULES,
  monthlyCapBytes: 200 * MB,
  mobileDataPaused: false,
  // The user's word on each network, by id: "metered" or "unmetered".
  networks: {},
};
