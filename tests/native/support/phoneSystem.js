// The parts of a phone's system that several libraries share: the app's state, and permissions.
import { AppState, PermissionsAndroid, Platform } from "react-native";

const listeners = new Set();
AppState.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const setAppState = (state) => {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
};

/** `held` and `refused` are sets of permission names, and `asked` lists each request. */
export const permissions = {};
export const resetPhone = (...held) => {
  Object.assign(permissions, { held: new Set(held), refused: new Set(), asked: [] });
  AppState.currentState = "active";
};
resetPhone();

const PROMPT_MS = 50;
let isPrompting = false;

/**
 * Android pauses the Activity for every request, even of a permission that is held, and answers
 * before it resumes. It refuses a request that is made during another.
 */
export const requestPermission = async (name) => {
  permissions.asked.push(name);
  if (isPrompting) return false;
  if (Platform.OS === "android") {
    isPrompting = true;
    setAppState("background");
    await new Promise((resolve) => setTimeout(resolve, PROMPT_MS));
    isPrompting = false;
    setTimeout(() => isPrompting || setAppState("active"), 1);
  }
  if (!permissions.refused.has(name)) permissions.held.add(name);
  return permissions.held.has(name);
};

/** An Expo module's `[get, request]` for one permission. */
export const expoPermission = (name) => {
  const describe = (granted) => ({
    granted,
    status: granted ? "granted" : permissions.asked.includes(name) ? "denied" : "undetermined",
    canAskAgain: true,
  });
  return [
    jest.fn(async () => describe(permissions.held.has(name))),
    async () => describe(await requestPermission(name)),
  ];
};

PermissionsAndroid.check = async (name) => permissions.held.has(name);
PermissionsAndroid.request = async (name) =>
  (await requestPermission(name)) ? "granted" : "denied";
PermissionsAndroid.requestMultiple = async (names) => {
  const answers = {};
  for (const name of names) answers[name] = await PermissionsAndroid.request(name);
  return answers;
};
