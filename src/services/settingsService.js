import AsyncStorage from "@react-native-async-storage/async-storage";
import { createObservable, derive } from "../utils/observable.js";

const PREFIX = "setting:";

const stored = createObservable({});

/** Every setting that has been given a value, by key. */
export const storedSettings = {
  get: stored.get,
  subscribe: stored.subscribe,
  set: (key, value) => {
    stored.set({ ...stored.get(), [key]: value });
    return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value ?? null));
  },
};

/** Gives every setting its stored value, and tells whatever follows it. */
export const restoreSettings = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const pairs = await AsyncStorage.multiGet(keys);
  stored.set(
    Object.fromEntries(pairs.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json)])),
  );
};

/** A stored preference. `set` takes effect at once, and resolves when it is saved. */
export const defineSetting = (key, defaultValue) => {
  // An earlier release stored it without the fields that were added since.
  const completed = (value = defaultValue) =>
    defaultValue?.constructor === Object ? { ...defaultValue, ...value } : value;
  const own = derive(stored, (values) => values[key]);
  return { ...derive(own, completed), set: (value) => storedSettings.set(key, value) };
};
