import { getDocumentAsync } from "expo-document-picker";

/** Asks the user for a file. Gives `{name, size, mimeType, uri}`, or null if they cancel. */
export const pickFile = async ({ types = ["*/*"] } = {}) => {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets?.length) return null;
  const { name, size, mimeType, uri, file } = assets[0];
  return { name, size, mimeType, uri, blob: file };
};
