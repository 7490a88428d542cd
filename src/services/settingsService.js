import AsyncStorage from "@react-native-async-storage/async-storage";
import EventEmitter from "eventemitter3";

const PREFIX = "setting:";

const stored = new Map();
const changes = new EventEmitter();

export const restoreSettings = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    stored.set(key.slice(PREFIX.length), JSON.parse(json));
  }
};

/** A stored preference. `set` takes effect at once, and resolves when it is saved. */
export const defineSetting = (key, defaultValue) => ({
  get: () => (stored.has(key) ? stored.get(key) : defaultValue),
  set: (value) => {
    stored.set(key, value);
    changes.emit(key, value);
    return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value ?? null));
  },
  subscribe: (listener) => {
    changes.on(key, listener);
    return () => void changes.off(key, listener);
  },
});
