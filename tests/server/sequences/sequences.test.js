// Random actions on two phones and two accounts, against the real server. SEEDS=200 runs more.
import { openDatabase } from "../../../server/database/openDatabase.js";
import { startServer } from "../../support/server.js";
import { runSequence } from "./runSequence.js";
import * as tickets from "./tickets.js";

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 2) }, (_, index) => index + 1);

let server;
beforeAll(async () => {
  server = await startServer({ REQUESTS_PER_MINUTE: "100000", TICKETS_PER_CLIENT: "100000" });
  server.db = await openDatabase({ dataDir: server.dataDir });
});
afterAll(async () => {
  await server.db.destroy();
  await server.stop();
});

test.each(SEEDS)("the cloud's rules hold through the sequence of seed %i", async (seed) => {
  const { phones } = await runSequence(server, { seed, steps: 70, features: [tickets] });
  const unexpected = phones.flatMap(({ failures }) =>
    failures.filter(({ name }) => name !== "ApiError"),
  );
  expect(unexpected).toEqual([]);
});
