/** "just now", "12 s ago" or "3 min ago". `t` is of the streaming texts. */
export const wordAge = (t, ms) => {
  const seconds = Math.floor(ms / 1000);
  if (seconds < 2) return t("age.now");
  if (seconds < 120) return t("age.seconds", { seconds });
  return t("age.minutes", { minutes: Math.floor(seconds / 60) });
};
