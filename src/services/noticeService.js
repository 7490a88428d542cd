import Toast from "react-native-toast-message";

/** A pill from the top of the screen. `tone` is "info", "success" or "danger". */
export const showNotice = (text, tone = "info") =>
  Toast.show({
    type: "pill",
    text1: text,
    props: { tone },
    visibilityTime: tone === "danger" ? 6000 : 3000,
  });

export const showError = (error) => showNotice(error.message, "danger");
