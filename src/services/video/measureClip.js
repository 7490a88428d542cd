import { createVideoPlayer } from "expo-video";

const TIMEOUT_MS = 20_000;

/** A video's length in ms, or null if this device cannot play it. */
export const measureClip = async (uri) => {
  const player = createVideoPlayer(null);
  let timer;
  try {
    return await new Promise((resolve) => {
      timer = setTimeout(resolve, TIMEOUT_MS, null);
      player.addListener("sourceLoad", ({ duration }) => duration > 0 && resolve(duration * 1000));
      player.addListener("statusChange", ({ status }) => status === "error" && resolve(null));
      player.replaceAsync(uri).catch(() => resolve(null));
    });
  } finally {
    clearTimeout(timer);
    player.release();
  }
};
