import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked in its mount, and left out of backups to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
