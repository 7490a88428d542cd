// The five rules in docs/data-use.md, as checks.
import assert from "node:assert/strict";
import { unpackLog, unzipEntries } from "../../../core/logFormats/logArchive.js";
import { listClips } from "../../../src/services/logbook/clips.js";
import { listSessions } from "../../../src/services/logbook/sessions.js";
import { fieldsInCloud, fieldsOn, hasWaitingDeletes } from "./sessions.js";

/** Rule 4: on a network that may charge, video moves only with a yes for that kind of network. */
export const checkRequest = ({ phone, request: { method, path } }) => {
  if (phone.networkName === "home") return;
  const yeses = [...phone.yeses].filter(([, network]) => network === phone.networkName);
  if (phone.policy.get().mobileDataPaused) assert(yeses.length > 0, `${path} went while paused`);
  const clipId = method !== "DELETE" && path.match(/^\/clips\/(\w+)/)?.[1];
  if (!clipId) return;
  const isFor = ([key]) =>
    key.startsWith(phone.account.owner().userId) && key.endsWith(`:${clipId}`);
  assert(yeses.some(isFor), `Video moved unasked on ${phone.networkName}`);
};

// A value gives way only to one that was written over it, or that the driver chose in its place.
const assertNoEditLost = (world, id, before, after) =>
  before?.forEach((old, field) => {
    const replaced = new Set(after ? [after[field]] : [old]);
    for (const value of replaced) {
      for (const earlier of world.replaces.get(value ?? `${id} ${field}`) ?? [])
        replaced.add(earlier);
    }
    assert(replaced.has(old), `"${after?.[field]}" took the place of "${old}" in silence`);
  });

/** Rule 2: a copy in the cloud is whole, goes only when it is deleted, and loses no edit. */
const checkCloud = async (world, user) => {
  const isDeleting = user.wasDeleting;
  user.wasDeleting = await hasWaitingDeletes(world, user);
  const { items, tally } = (await user.call("GET", "/backup")).body;
  if (tally === user.tally) return;
  user.tally = tally;
  for (const [id, { fixCount }] of world.sessions) {
    const [expected, log] = [
      world.expected(user, id),
      items.find(({ key, version }) => key === id && version),
    ];
    const mayGo = isDeleting || user.wasDeleting || expected.mayGo;
    if (log && log.revision === expected.revision) continue;
    const fields = log && (await fieldsInCloud(user, id));
    assert(fields || !expected.fields || mayGo, "A log left the cloud, though nobody deleted it");
    assert(!log || expected.isAsked || user.hasBackedUp, "A log went to an account unasked");
    if (!mayGo) assertNoEditLost(world, id, expected.fields, fields);

    const file = log && (await user.call("GET", `/sessions/${id}/log`));
    if (file && !(mayGo && file.status === 404)) {
      const { blocks } = unpackLog(file.body);
      assert.equal(
        blocks.reduce((sum, { count }) => sum + count, 0),
        fixCount,
      );
      assert.doesNotMatch(JSON.stringify(unzipEntries(file.body).header), /private/);
    }
    Object.assign(expected, { fields, revision: log?.revision, mayGo: false });
  }
};

/** Rule 1: a phone shows only what belongs to whoever is signed in. */
const checkPhone = async (world, phone) => {
  for (const { owner } of phone.transfers.get()) {
    assert([null, phone.user?.id].includes(owner.userId), "Another account's transfer shows");
  }
  for (const { id } of await listSessions(phone.db, { kinds: ["shared"] })) {
    const logId = id.slice("shared-".length, -"-12345678".length);
    assert(phone.teamLogs.has(`${phone.user?.id} ${logId}`), "Another account's team log shows");
  }
  const sessions = await listSessions(phone.db);
  if (!phone.user) for (const { uploadState } of sessions) assert.equal(uploadState, "local");

  const before = phone.fields ?? new Map();
  phone.fields = new Map();
  for (const { id } of sessions) {
    phone.fields.set(id, await phone.db.transaction().execute((db) => fieldsOn({ db }, id)));
    assertNoEditLost(world, id, before.get(id), phone.fields.get(id));
  }
};

export const checkAlways = async ({ world, phone }) => {
  await checkPhone(world, phone);
  for (const user of world.users) await checkCloud(world, user);
};

/** Rule 5, with nothing left in the queue: each card says what is so. */
export const checkCards = async ({ phone, user }) => {
  const clipIds = (await user.call("GET", "/clips")).body.map(({ id }) => id);
  for (const { id, uploadState } of await listSessions(phone.db)) {
    const [mine, theirs] = [await fieldsOn(phone, id), await fieldsInCloud(user, id)];
    assert.equal(uploadState, theirs ? "uploaded" : "local");
    const { standing } = (await phone.lookAtSession(id)).log;
    assert.equal(standing === "same", String(mine) === String(theirs), `"${standing}" is untrue`);
    for (const clip of await listClips(phone.db, id)) {
      assert.equal(clip.cloudUrl !== null, clipIds.includes(clip.id));
    }
  }
  const listed = phone.backup.overview.get().items.filter(({ version }) => version);
  const logIds = (await user.call("GET", "/sessions")).body.map(({ sessionId }) => sessionId);
  assert.equal(String(listed.map(({ key }) => key).sort()), String([...clipIds, ...logIds].sort()));
};

/** Rule 3: in the end each upload, delete and cancel is done, and nothing is left half-way. */
export const checkSettled = async (world) => {
  for (const user of world.users) {
    await checkCloud(world, user);
    for (const id of world.sessions.keys()) {
      const { isHeld, fields } = world.expected(user, id);
      if (isHeld) assert(fields, "An upload never arrived");
      if (isHeld === false && !user.hasBackedUp) assert(!fields, "A delete was never done");
    }
    const { unfinished } = (await user.call("GET", "/storage")).body;
    assert.equal(
      unfinished.filter(({ kind }) => kind !== "attachment").length,
      0,
      "A part was left",
    );
  }
};
