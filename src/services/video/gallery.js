import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";
import { t } from "../../../core/text/i18n.js";
import { playableUri } from "../files/fileService";

export const saveToGallery = async (ref) => {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) {
    throw new Error(t("video:errors.galleryDenied"));
  }
  await saveToLibraryAsync(await playableUri(ref));
};
