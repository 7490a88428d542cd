import { getDocumentAsync } from "expo-document-picker";

const pick = async ({ types = ["*/*"] } = {}, multiple) => {
  // The picker's own copy is made on the main thread, which a large file freezes.
  const { assets } = await getDocumentAsync({
    type: types,
    multiple,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ name, size, mimeType, uri, file }) => ({
    name,
    size,
    mimeType,
    uri,
    blob: file,
  }));
};

/** Asks the user for a file. Gives `{name, size, mimeType, uri}`, or null if they cancel. */
export const pickFile = async (options) => (await pick(options, false))[0] ?? null;

/** Asks for any number of files. Gives none if the user cancels. */
export const pickFiles = (options) => pick(options, true);
