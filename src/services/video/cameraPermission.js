import { Camera } from "expo-camera";
import { askUnlessHeld } from "../devices/phone/permissionPrompts.js";

const isHeld = async () =>
  (await Camera.getCameraPermissionsAsync()).granted &&
  (await Camera.getMicrophonePermissionsAsync()).granted;

let hasAsked = false;

/**
 * Tells whether the camera and the microphone are both allowed, asking if need be. After a refusal
 * it asks again only when the driver `hasChosen` the camera anew.
 */
export const askForCamera = ({ hasChosen = false } = {}) =>
  askUnlessHeld(isHeld, async () => {
    if (hasAsked && !hasChosen) return;
    hasAsked = true;
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (granted) await Camera.requestMicrophonePermissionsAsync();
  });
