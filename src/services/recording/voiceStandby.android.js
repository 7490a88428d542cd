/**
 * An engine with expo-speech's `speak` and `stop`. expo-speech shuts its own down for good when the
 * app is swiped away, though the session runs on. This one lives as long as the process.
 */
export const openStandbyEngine = () => {
  // Loading the library starts its engine, so that waits until it is needed.
  const { default: Speech } = require("@mhpdev/react-native-speech");
  let call = null;
  Speech.onFinish(() => call.onDone());
  Speech.onError(() => call.onError());
  return {
    stop: () => Speech.stop(),
    speak: (text, options) => {
      call = options;
      Speech.speak(text, { language: options.language }).catch(options.onError);
    },
  };
};
