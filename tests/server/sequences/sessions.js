// What drivers do with their sessions, and what the model then expects of the cloud.
import { randomBytes } from "node:crypto";
import { sessionItem } from "../../../src/services/cloud/sessionSync.js";
import { listLaps } from "../../../src/services/logbook/laps.js";
import { sampleExtent } from "../../../src/services/logbook/samples.js";
import {
  deleteSession,
  getSession,
  listSessions,
  updateSession,
} from "../../../src/services/logbook/sessions.js";
import { addClipRow, saveDrive } from "../../support/cloudPhone.js";
import { NETWORKS, storedJobs } from "./world.js";

const DRIVE = { laps: 2, rateHz: 1, lengthM: 700 };
const FILM_BYTES = 120_000;

/** The fields that the edits write: two laps, and one that is private. */
export const fieldsOn = async ({ db }, id) => {
  const session = await getSession(db, id);
  const laps = await listLaps(db, id);
  return (
    session && [
      laps[0].invalidReason,
      laps[1].invalidReason,
      session.options.referenceLapId ?? null,
    ]
  );
};

export const fieldsInCloud = async (user, key) => {
  const { status, body } = await user.call("POST", "/backup/read", { kind: "session", key });
  if (status === 404) return null;
  const { referenceLapId = null } = JSON.parse(body.parts["private/options"]);
  return [body.parts["laps/1"].invalidReason, body.parts["laps/2"].invalidReason, referenceLapId];
};

const onOwnSession = (act) => async (context) => {
  const ids = new Set((await listSessions(context.phone.db)).map(({ id }) => id));
  const id = context.random.pick([...context.world.sessions.keys()].filter((key) => ids.has(key)));
  if (id) await act({ ...context, id });
};
const signedIn = (act) => (context) =>
  context.phone.user && act({ ...context, user: context.phone.user });
const onJob = (act) => (context) => {
  const job = context.random.pick(
    context.phone.transfers.get().filter(({ direction }) => direction !== "remove"),
  );
  return job && act({ ...context, job });
};

const allJobs = async (world, user) =>
  (await Promise.all(world.phones.map((phone) => storedJobs(phone, user)))).flat();

// An upload that another phone has yet to send is not this phone's to call back.
const expectDeleted = async ({ world, phone, user }, ids) => {
  const elsewhere = await storedJobs(
    world.phones.find((other) => other !== phone),
    user,
  );
  for (const id of ids) {
    const mayReturn = elsewhere.some((job) => job.sessionId === id && job.direction !== "remove");
    Object.assign(world.expected(user, id), { isHeld: mayReturn ? undefined : false, mayGo: true });
  }
};

const record = async ({ phone, world, random }) => {
  const hasFilm = random.chance(0.6);
  await phone.db.transaction().execute(async (db) => {
    const sessionId = await saveDrive(db, DRIVE);
    const ref = `film${world.sessions.size}.mp4`;
    world.sessions.set(sessionId, { fixCount: (await sampleExtent(db, sessionId)).count });
    if (!hasFilm) return;
    await phone.files.appendBytes(ref, randomBytes(FILM_BYTES));
    await addClipRow({ db, files: phone.files }, sessionId, ref);
  });
};

const edit = onOwnSession(({ phone, world, random, id }) =>
  phone.db.transaction().execute(async (db) => {
    const field = random.pick([0, 1, 2]);
    const value = `${field === 2 ? "private" : "edit"} ${world.replaces.size}`;
    world.replaces.set(value, [(await fieldsOn({ db }, id))[field]]);
    if (field === 2) return updateSession(db, id, { options: { referenceLapId: value } });
    const isLap = (eb) => eb.and({ sessionId: id, number: field + 1 });
    await db.updateTable("laps").set({ invalidReason: value }).where(isLap).execute();
  }),
);

const upload = signedIn(
  onOwnSession(async ({ phone, world, user, id }) => {
    const elsewhere = await storedJobs(
      world.phones.find((other) => other !== phone),
      user,
    );
    const mayBeDeleted = elsewhere.some((job) => job.direction === "remove");
    Object.assign(world.expected(user, id), { isAsked: true, isHeld: !mayBeDeleted || undefined });
    await phone.uploadSession(id);
  }),
);

const open = signedIn(async ({ phone, user, random }) => {
  const path = random.pick(["/sessions", "/sessions", "/shared"]);
  const log = random.pick((await user.call("GET", path)).body);
  if (!log) return;
  if (log.ownerId !== user.id) phone.teamLogs.set(`${user.id} ${log.id}`, log);
  phone.fetchLog(log).catch(() => {});
});

const settleConflict = signedIn(async ({ phone, world, user, random }) => {
  await phone.backup.wake();
  const item = phone.backup.overview.get().items.find(({ standing }) => standing === "conflict");
  if (!item) return;
  const [mine, theirs] = [await fieldsOn(phone, item.key), await fieldsInCloud(user, item.key)];
  theirs?.forEach((value, field) => {
    const [a, b] = [mine[field], value].map((each) => each ?? `${item.key} ${field}`);
    world.replaces.set(a, [...(world.replaces.get(a) ?? []), value]);
    world.replaces.set(b, [...(world.replaces.get(b) ?? []), mine[field]]);
  });
  await phone.settleConflict(item, random.pick(["mine", "theirs"]));
});

const sendNow = onJob(({ phone, job }) => {
  phone.yeses.set(job.key, phone.networkName);
  return phone.transfers.sendNow(job.id);
});

export const actions = {
  ...{ record, edit, editMore: edit, editStill: edit, upload, update: upload, updateMore: upload },
  ...{ open, openMore: open, settleConflict },

  share: signedIn(
    onOwnSession(({ user, world, id }) =>
      user.call("PATCH", `/sessions/${id}`, { teamId: world.team.id }),
    ),
  ),
  fetchVideo: signedIn(onOwnSession(({ phone, id }) => phone.fetchVideo(id))),

  deleteSession: onOwnSession(async ({ phone, world, random, id }) => {
    if (!random.chance(0.5)) return;
    for (const user of world.users) world.expected(user, id).isHeld &&= undefined;
    await deleteSession(phone.db, id);
    await phone.backup.wake();
  }),
  deleteUpload: signedIn(
    onOwnSession(async ({ id, ...context }) => {
      if (!context.random.chance(0.5)) return;
      await expectDeleted(context, [id]);
      await context.phone.deleteFromCloud(sessionItem(id));
    }),
  ),
  deleteCloudData: signedIn(async (context) => {
    if (!context.random.chance(0.3)) return;
    await expectDeleted(context, [...context.world.sessions.keys()]);
    await context.phone.deleteCloudData();
  }),

  switchBackup: signedIn(async ({ phone, user, random }) => {
    const isOn = random.chance(0.3);
    user.hasBackedUp ||= isOn;
    await phone.backup.setBackup({ isOn, withVideo: random.chance(0.5) });
  }),
  restore: signedIn(({ phone, random }) => {
    const withVideo = random.chance(0.5);
    return phone.checkCloud().then(() => phone.backup.restore({ withVideo }));
  }),

  sendNow,
  sendVideoAndLeave: async (context) => {
    context.phone.join("cafe");
    for (const act of [record, upload, sendNow]) await act(context);
    context.phone.join("cellular");
  },
  pause: onJob(async ({ phone, job }) => {
    phone.yeses.delete(job.key);
    await phone.transfers.pause(job.id);
  }),
  resume: onJob(({ phone, job }) => phone.transfers.resume(job.id)),
  cancel: onJob(({ phone, world, job }) => {
    if (job.type === "sync") world.expected(phone.user, job.sessionId).isHeld &&= undefined;
    return phone.transfers.cancel(job.id);
  }),
  pauseMobileData: ({ phone, random }) => {
    const mobileDataPaused = random.chance(0.3);
    if (mobileDataPaused && !phone.policy.get().mobileDataPaused) phone.yeses.clear();
    phone.policy.set({ ...phone.policy.get(), mobileDataPaused });
  },

  move: ({ phone, random }) => phone.join(random.pick(Object.keys(NETWORKS))),
  goHome: ({ phone }) => phone.join("home"),
  changeAccount: ({ phone, world: { users }, random }) =>
    phone.signInAs(random.pick([users[0], users[0], users[0], users[1], users[1], null])),
  restart: ({ phone }) => phone.turnOff().then(phone.turnOn),
};

export const hasWaitingDeletes = async (world, user) =>
  (await allJobs(world, user)).some(({ direction }) => direction === "remove");
