// Run with a small disk of its own at argv[2]. It fills that under a server, and prints the replies.
import { appendFileSync } from "node:fs";
import { join } from "node:path";
import { signUp } from "./api.js";
import { startServer } from "./server.js";
import { uploadBytes, uploadLog } from "./uploads.js";

const [disk, requests] = [process.argv[2], JSON.parse(process.argv[3])];
const server = await startServer({ DATA_DIR: join(disk, "data") });
try {
  const user = await signUp(server.url);
  for (const id of ["first", "second"]) await uploadLog(user, id);
  await uploadBytes(user, "/clips/film", Buffer.from("film"));
  const statuses = [(await uploadBytes(user, "/clips/long", Buffer.alloc(20e6))).status];
  try {
    appendFileSync(join(disk, "filler"), Buffer.alloc(20e6));
  } catch {
    for (const request of requests) statuses.push((await user.call(...request)).status);
  }
  console.log(JSON.stringify(statuses));
} finally {
  await server.stop();
}
