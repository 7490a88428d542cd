/** A browser asks when a stream is opened, and remembers a refusal itself. */
export const askForCamera = async () => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true });
  stream.getTracks().forEach((track) => track.stop());
  return true;
};
