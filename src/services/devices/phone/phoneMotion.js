import { Accelerometer, Gyroscope } from "expo-sensors";
import { AppState, Platform } from "react-native";
import { RADIANS_PER_DEGREE } from "../../../../core/utils/geo.js";

const READ_EVERY_MS = 10;
// Core Motion gives -1 g on the axis that points up, and Android gives +1.
const UP = Platform.OS === "ios" ? -1 : 1;

/** Feeds `rows` (see createMotionRows) until the returned function is called. */
export const watchMotion = (rows) => {
  const listen = () => [
    Gyroscope.addListener(({ x, y, z }) =>
      rows.addRotation(x / RADIANS_PER_DEGREE, y / RADIANS_PER_DEGREE, z / RADIANS_PER_DEGREE),
    ),
    Accelerometer.addListener(({ timestamp, x, y, z }) =>
      rows.addForce(timestamp * 1000, UP * x, UP * y, UP * z),
    ),
  ];
  Accelerometer.setUpdateInterval(READ_EVERY_MS);
  Gyroscope.setUpdateInterval(READ_EVERY_MS);
  let watches = listen();
  const stop = () => watches.forEach((watch) => watch.remove());

  // expo-sensors forgets its listeners when Android destroys the Activity, as a swipe does.
  const returns = AppState.addEventListener("change", (state) => {
    if (state !== "active" || Platform.OS !== "android") return;
    stop();
    watches = listen();
  });
  return () => {
    returns.remove();
    stop();
  };
};
