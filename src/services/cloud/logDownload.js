import { unpackLogInSteps } from "../../../core/logFormats/logArchive.js";

const SLICE_MS = 30;

/** Fetches and checks a log's archive, while the screen goes on drawing. `id` names its file. */
export const downloadLog = async (files, tools, { id, path, sizeBytes, checksum, isOwn }) => {
  const ref = await tools.download({ ref: `download-${id}.zip`, path, sizeBytes, checksum });
  const steps = unpackLogInSteps(await files.readBytes(ref), { isOwn });
  await files.deleteFile(ref);
  for (let pausedAt = Date.now(); ;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() - pausedAt < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = Date.now();
  }
};
