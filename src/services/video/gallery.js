import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";
import { playableUri } from "../files/fileService";

export const saveToGallery = async (ref) => {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) {
    throw new Error(
      "Lap Timer may not add to your gallery. Allow it in Settings, or share the video.",
    );
  }
  await saveToLibraryAsync(await playableUri(ref));
};
