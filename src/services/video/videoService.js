// The app's own clip library.
import { newId } from "../../utils/ids.js";
import * as files from "../files/fileService";
import { db } from "../logbook/database.js";
import { createClipLibrary } from "./clipLibrary.js";
import { measureClip } from "./measureClip";

export const clipLibrary = createClipLibrary({ db, files, measureClip, newId });
