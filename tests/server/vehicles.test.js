import { reportOn } from "../../src/services/cloud/backup/backupReport.js";
import { saveSessionDetails } from "../../src/services/logbook/sessionDetails.js";
import { deleteSession, listSessions } from "../../src/services/logbook/sessions.js";
import {
  deleteVehicle,
  findVehicle,
  listVehicles,
  mergeVehicle,
  updateVehicle,
} from "../../src/services/logbook/vehicles.js";
import { saveDrive } from "../support/cloudPhone.js";
import { setUpCloudRig } from "../support/cloudRig.js";

const { newPhone } = setUpCloudRig();

const drive = async ({ db }, vehicleName) => {
  const id = await saveDrive(db);
  await saveSessionDetails(db, id, { vehicleName });
  return id;
};
const change = async ({ db }, name, changes) =>
  updateVehicle(db, { ...(await findVehicle(db, name)), ...changes });
const merge = async ({ db }, ...names) => {
  const [merged, kept] = await Promise.all(names.map((name) => findVehicle(db, name)));
  await mergeVehicle(db, { id: merged.id, intoId: kept.id });
};

const setBackup = (phone, isOn) => phone.backup.setBackup({ isOn }).then(phone.settled);
const restore = async (...phones) => {
  for (const phone of phones) {
    await phone.checkCloud();
    await phone.backup.restore({});
    await setBackup(phone, true);
  }
};

const garageOf = async ({ db }) => {
  const sessions = await listSessions(db);
  return {
    vehicles: (await listVehicles(db)).map(({ id, name, notes }) => ({ id, name, notes })),
    driven: sessions.map(({ vehicleName }) => vehicleName).sort(),
  };
};

/** Lets both phones catch up, and gives the garage on which they must then agree. */
const agreedGarage = async (first, second) => {
  await restore(first, second, first, second);
  expect(await garageOf(second)).toEqual(await garageOf(first));
  for (const { backup } of [first, second]) {
    expect(reportOn(backup.overview.get())).toMatchObject({ conflicts: [], dueCount: 0 });
  }
  return garageOf(first);
};

const twoPhonesWith = async (...vehicleNames) => {
  const phones = [await newPhone(), await newPhone()];
  for (const name of vehicleNames) await drive(phones[0], name);
  await restore(...phones);
  return phones;
};

test("a vehicle that both phones had made becomes one, with the notes of each", async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  for (const [phone, notes] of [
    [first, "Soft"],
    [second, "Wets"],
  ]) {
    await drive(phone, "Kart");
    await change(phone, "Kart", { notes });
  }
  const { vehicles, driven } = await agreedGarage(first, second);
  expect(vehicles.map(({ notes }) => notes.split("\n\n").sort())).toEqual([["Soft", "Wets"]]);
  expect(driven).toEqual(["Kart", "Kart"]);
});

test("a renamed vehicle keeps every session, though a new one takes its old name", async () => {
  const [first, second] = await twoPhonesWith("Kart", "Kart");
  await deleteSession(first.db, (await listSessions(first.db))[0].id);
  await drive(second, "Kart");
  await change(first, "Kart", { name: "Old kart" });
  await drive(first, "Kart");
  expect(await agreedGarage(first, second)).toMatchObject({
    vehicles: [{ name: "Kart" }, { name: "Old kart" }],
    driven: ["Kart", "Old kart", "Old kart", "Old kart"],
  });
});

test("a merge and a delete reach the other phone, and what it has driven since", async () => {
  const [first, second] = await twoPhonesWith("Kart", "Krat", "Van");
  await drive(second, "Krat");
  await merge(first, "Krat", "Kart");
  await deleteVehicle(first.db, (await findVehicle(first.db, "Van")).id);
  expect(await agreedGarage(first, second)).toMatchObject({
    vehicles: [{ name: "Kart" }],
    driven: ["Kart", "Kart", "Kart", null],
  });
});

test("two phones that merge a pair opposite ways end with one vehicle", async () => {
  const [first, second] = await twoPhonesWith("MX-5", "Miata");
  await setBackup(second, false);
  await merge(first, "MX-5", "Miata");
  await merge(second, "Miata", "MX-5");
  const { vehicles, driven } = await agreedGarage(first, second);
  expect(vehicles).toHaveLength(1);
  expect(driven).toEqual([vehicles[0].name, vehicles[0].name]);
});
