import { createCockpit } from "../../../core/cockpit/cockpit.js";
import { blankFrame } from "../../../core/model/frame.js";

/** `run(seconds, channels, speedKph)` sends those values twice a second, and gives what was said. */
const openCar = (choices) => {
  const cockpit = createCockpit({ track: () => null, referenceTrace: () => null }, choices);
  let tMs = 0;
  const run = (seconds, channels = {}, speedKph = 120) =>
    Array.from({ length: 2 * seconds }, () => {
      tMs += 500;
      cockpit.addChannels({ tMs, channels });
      return cockpit.advance(tMs, { ...blankFrame(), speedKph })?.text;
    }).filter(Boolean);
  return { ...cockpit, run };
};

test.each([
  [{ coolantC: 118 }, ["Coolant hot, 118"]],
  [{ oilC: 145 }, ["Oil hot, 145"]],
  [{ oilBar: 0.4, rpm: 5000 }, ["Oil pressure low, 0.4"]],
  [{ batteryV: 11.1 }, ["Voltage low, 11.1"]],
  [{ coolantC: 105, oilC: 130, oilBar: 3, batteryV: 13.8 }, []],
  [{ oilBar: 0.4, batteryV: 11.1, rpm: 800 }, []],
  [{ batteryV: 5 }, []],
])("%j gives %j", (channels, said) => {
  expect(openCar().run(5, channels)).toEqual(said);
});

test("a parked car, one bad reading and an alarm that is off raise nothing", () => {
  expect(openCar().run(5, { oilBar: 0 }, 0)).toEqual([]);
  expect(openCar().run(0.5, { coolantC: 215 })).toEqual([]);
  expect(openCar({ alarmLimits: { coolantC: null } }).run(5, { coolantC: 130 })).toEqual([]);
});

test("an alarm is spoken through mute and voice off, and repeats until it is dismissed", () => {
  const car = openCar({ voice: false, logOnly: true, alarmLimits: { coolantC: 100 } });
  car.setMuted(true);
  expect(car.run(30, { coolantC: 104 })).toHaveLength(2);
  car.dismissAlarm();
  expect(car.run(30, { coolantC: 104 })).toEqual([]);
  expect(car.view()).toMatchObject({ alarm: null, concerns: [{ channel: "coolantC" }] });

  car.run(5, { coolantC: 95 });
  expect(car.view().concerns).toEqual([]);
  expect(car.run(5, { coolantC: 106 })).toEqual(["Coolant hot, 106"]);
});

test("a stale value is shown as stale, and clears no alarm", () => {
  const car = openCar({ fields: ["oilC", "speedKph"] });
  car.run(5, { coolantC: 120, oilC: 100 });
  expect(car.view().fields).toMatchObject([{ value: 100, isStale: false }, { value: 120 }]);
  expect(car.run(60)).toEqual([]);
  expect(car.view()).toMatchObject({
    alarm: { channel: "coolantC", isStale: true },
    concerns: [{ channel: "coolantC" }, { channel: "oilC", isStale: true }],
    fields: [{ isStale: true }, { value: 120 }],
  });
});
