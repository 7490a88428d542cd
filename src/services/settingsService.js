import AsyncStorage from "@react-native-async-storage/async-storage";
import { createObservable } from "../utils/observable.js";

const PREFIX = "setting:";

const restored = createObservable(new Map());

/** Gives every setting its stored value, and tells whatever follows it. */
export const restoreSettings = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  restored.set(new Map(await AsyncStorage.multiGet(keys)));
};

/** A stored preference. `set` takes effect at once, and resolves when it is saved. */
export const defineSetting = (key, defaultValue) => {
  const current = createObservable(defaultValue);
  const restore = (jsonByKey) => {
    if (!jsonByKey.has(PREFIX + key)) return;
    const value = JSON.parse(jsonByKey.get(PREFIX + key));
    // An earlier release stored it without the fields that were added since.
    current.set(defaultValue?.constructor === Object ? { ...defaultValue, ...value } : value);
  };
  restore(restored.get());
  restored.subscribe(restore);
  return {
    ...current,
    set: (value) => {
      current.set(value);
      return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value ?? null));
    },
  };
};
