import fc from "fast-check";
import { compileEquation } from "../../../core/devices/car/equation.js";
import { readTorqueCsv } from "../../../core/devices/car/torqueCsv.js";
import { loggedNameOf } from "../../../core/model/carSetup.js";
import { hex } from "../../support/devices.js";

test.each([
  ["torque", "(A*256+B)/100-40", "3A21", 108.81],
  ["torque", "(SIGNED(A)*256+b)/2", "FFFD", -1.5],
  ["torque", "(A<8)+B", "0102", 258],
  ["torque", "{A:1}+BIT(A:2)*10", "06", 11],
  ["torque", "A&0x0F", "F7", 7],
  ["torque", "AC-40", `${"00".repeat(28)}96`, 110],
  ["torque", "A*256+B", "01", NaN],
  ["raceChrono", "bytesToIntLe(raw,2,2)*-0.1", "900D13FA3F000000", 151.7],
  ["raceChrono", "C*128", "C4093200", 6400],
  ["raceChrono", "bitsToUint(raw,4,12)", "123456", 564],
  ["raceChrono", "BITSTOUINTLE(RAW,4,12)", "123456", 833],
  ["raceChrono", "A/2 + A/2.0", "07", 6.5],
  ["raceChrono", "(bytesToUint(raw,0,5) & 0xFF00000000) >> 32", "AB00000001", 0xab],
  ["raceChrono", "bytesToFloat(raw,0,4)", "3FC00000", 1.5],
  ["raceChrono", "if(A < 8, scale(A,0,10,0,1), 9)", "05", 0.5],
  ["raceChrono", "lowPass(A,254)", "FF", NaN],
  ["raceChrono", "bytesToUint(raw,1,2)", "0102", NaN],
])("%s: %s of %s is %d", (dialect, equation, bytes, value) => {
  expect(Number(compileEquation(equation, dialect).read(hex(bytes)).toFixed(6))).toBe(value);
});

test.each([
  "process.exit(1)",
  "constructor(A)",
  "A.constructor",
  "this",
  "A B",
  "EWMAF(0.1:A)",
  "A=1",
  "",
])("%j is refused in both dialects", (equation) => {
  for (const dialect of ["torque", "raceChrono"]) {
    expect(() => compileEquation(equation, dialect)).toThrow(/^[A-Z].*\.$/);
  }
});

const LIST = `Name,ShortName,ModeAndPID,Equation,Min Value,Max Value,Units,Header,startDiagnostic
Engine Oil Temp,Oil,0x221310,(A*256+B)/100-40,0,150,°C,7E0,1003
Brake pressure,Brk,222b0d,SIGNED(A)*256+B,0,100,psi,760,
Clear codes,Clr,04,A,0,1,,,
Unlock,Unl,2F123403,A,0,1,,7E0,
On a control id,Ctl,2101,A,0,1,,0D0,
Smoothed,Sm,0105,EWMAF(0.1:A),0,1,,,
Oil over water,Ow,,val{Oil}-90,0,1,°C,,
From smoothed,Fs,,val{Sm}*2,0,1,,,
Air,Air,10F,A-40,0,1,°C,Auto,`;
const read = (text) => readTorqueCsv(Buffer.from(text));

test("a Torque list gives its good rows, and names each bad one", () => {
  const { channels, skipped } = read(LIST);
  expect(
    channels.map((each) => [loggedNameOf(each), each.header, each.request, each.isFast]),
  ).toEqual([
    ["oilC", "7E0", "221310", false],
    ["brakeBar", "760", "222B0D", true],
    ["Oil_over_water_C", "", "", false],
    ["Air_C", "", "010F", false],
  ]);
  expect(skipped.map(({ row, name, reason }) => `${row} ${name}: ${reason}`)).toEqual(
    [
      /^4 Clear codes: Only read requests/,
      /^5 Unlock: Only read requests/,
      /^6 On a control id: A header is a diagnostic address/,
      /^7 Smoothed: The function EWMAF/,
      /^9 From smoothed: It reads "smoothed"/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test.each([
  ["semicolons and CRLF", LIST.replaceAll(",", ";").replaceAll("\n", "\r\n")],
  ["no title row", LIST.slice(LIST.indexOf("\n") + 1)],
  ["a byte order mark, a heading and empty rows", `\ufeffMy car\n\n${LIST}\n,,,\n`],
])("a list with %s reads the same", (_title, text) => {
  expect(read(text).channels).toEqual(read(LIST).channels);
});

test("a file of another kind is refused whole", () => {
  expect(() => read("time,lat,lon,speed\n0.0,48.1,2.2,100")).toThrow("not a list of Torque PIDs");
});

test("no file yields anything but a read request to a diagnostic address", () => {
  const cell = fc.stringMatching(/^(0x)?(01|21|22|04|2E|AT)?[0-9A-F \r]{0,6}$/);
  fc.assert(
    fc.property(cell, cell, (request, header) => {
      for (const channel of read(`${LIST}\nX,X,"${request}",A,0,1,,"${header}"`).channels) {
        expect(`${channel.header} ${channel.request}`).toMatch(
          /^(7\w\w|DA\w\wF1)? ((01|21|22)\w+)?$/,
        );
      }
    }),
    { seed: 1 },
  );
});
