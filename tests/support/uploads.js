import { blockChecksum } from "../../core/api/checksum.js";
import { sha256 } from "../../server/media/mediaFiles.js";

const CHUNK_BYTES = 4 * 1024 * 1024;

export const SUMMARY = {
  trackName: "Test Ring",
  vehicleName: null,
  startedAt: 1_700_000_000_000,
  lapCount: 3,
  bestLapMs: 61_234,
};

export const contentOf = async (bytes) => ({
  sizeBytes: bytes.length,
  checksum: await blockChecksum({
    sizeBytes: bytes.length,
    sha256,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  }),
});

/** Uploads a clip to `path`, or with `begin` anything else. Resolves to the last reply. */
export const uploadBytes = async (user, path, bytes, { beginPath = path, ...begin } = {}) => {
  let reply = await user.call("POST", beginPath, { ...begin, ...(await contentOf(bytes)) });
  while (reply.status === 200 && !reply.body.complete) {
    const { offset } = reply.body;
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    reply = await user.call("PUT", `${path}?offset=${offset}`, chunk);
  }
  return reply;
};

/** Uploads `bytes` as a session's log, shares it if a team is given, and resolves to the log. */
export const uploadLog = async (user, id, { bytes = Buffer.from("laps"), teamId = null } = {}) => {
  const begin = { beginPath: "/sessions", id, summary: SUMMARY };
  await uploadBytes(user, `/sessions/${id}/log`, bytes, begin);
  return (await user.call("PATCH", `/sessions/${id}`, { teamId })).body;
};

export const teamOf = async (owner, ...members) => {
  const { body: team } = await owner.call("POST", "/teams", { name: "Pit wall" });
  for (const { handle } of members)
    await owner.call("POST", `/teams/${team.id}/invites`, { handle });
  return team;
};
