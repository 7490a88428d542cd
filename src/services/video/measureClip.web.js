const TIMEOUT_MS = 20_000;

export const measureClip = async (uri) => {
  const video = document.createElement("video");
  let timer;
  try {
    return await new Promise((resolve) => {
      timer = setTimeout(resolve, TIMEOUT_MS, null);
      video.onerror = () => resolve(null);
      video.onloadedmetadata = video.onseeked = () => {
        if (video.videoWidth === 0) resolve(null);
        else if (Number.isFinite(video.duration)) resolve(video.duration * 1000);
        // A browser's own recording states no length until its end has been read.
        else video.currentTime = Number.MAX_SAFE_INTEGER;
      };
      video.src = uri;
    });
  } finally {
    clearTimeout(timer);
    video.removeAttribute("src");
    video.load();
  }
};
