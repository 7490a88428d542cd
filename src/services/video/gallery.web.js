import { shareFile } from "../files/fileService";

export const saveToGallery = (ref, title) =>
  shareFile({ ref, name: `${title}.mp4`, mimeType: "video/mp4" });
