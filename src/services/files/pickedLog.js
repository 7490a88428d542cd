import { fileSize, readRange } from "./fileService";

/** A picked file as the readers of logs take it. */
export const openPickedFile = async (picked) => ({
  name: picked.name,
  size: await fileSize(picked),
  readRange: (offset, length) => readRange(picked, offset, length),
});
