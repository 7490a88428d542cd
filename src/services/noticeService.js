import Toast from "react-native-toast-message";

let latest = null;

/** For when a sheet closes, which takes its own host and the notice in it away. */
export const showLatestNotice = () => {
  const visibilityTime = latest?.endsAt - Date.now();
  if (visibilityTime > 0) Toast.show({ type: "pill", ...latest.content, visibilityTime });
};

/** A pill from the top of the screen. `tone` is "info", "success" or "danger". */
export const showNotice = (text, tone = "info") => {
  const endsAt = Date.now() + (tone === "danger" ? 6000 : 3000);
  latest = { content: { text1: text, props: { tone } }, endsAt };
  showLatestNotice();
};

export const showError = (error) => showNotice(error.message, "danger");
