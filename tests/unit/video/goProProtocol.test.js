import fc from "fast-check";
import { readRecordings } from "../../../core/devices/gopro/mediaList.js";
import {
  isAccepted,
  readHardwareInfo,
  readStatuses,
  REQUESTS,
  STATUS_FORMS,
  watchStatuses,
} from "../../../core/devices/gopro/messages.js";
import {
  createReassembler,
  MAX_MESSAGE_BYTES,
  toPackets,
} from "../../../core/devices/gopro/packets.js";

const bytes = (text) => Uint8Array.from(Buffer.from(text.replaceAll(" ", ""), "hex"));
const messagesOf = (packets, onFault) => packets.map(createReassembler(onFault)).filter(Boolean);
const messageOf = (text) => messagesOf([bytes(text)])[0];

// A HERO12's answer, from GoPro's tutorials.
const HARDWARE_INFO = [
  "20 62 3C 00 04 00 00 00 3E 0C 48 45 52 4F 31 32 20 42 6C 61",
  "80 63 6B 04 30 78 30 35 0F 48 32 33 2E 30 31 2E 30 31 2E 39",
  "81 39 2E 35 36 0E 43 33 35 30 31 33 32 34 35 30 30 37 30 32",
  "82 11 48 45 52 4F 31 32 20 42 6C 61 63 6B 64 65 62 75 67 0C",
  "83 32 36 37 34 66 37 66 36 36 31 30 34 01 00 01 01 01 00 02",
  "84 5B 5D 01 01",
].map(bytes);

describe("Open GoPro's BLE messages", () => {
  test.each([
    ["startRecording", "command", "03 01 01 01"],
    ["stopRecording", "command", "03 01 01 00"],
    ["keepAlive", "setting", "03 5B 01 42"],
    ["videoPresets", "command", "04 3E 02 03 E8"],
    ["wifiOn", "command", "03 17 01 01"],
    ["hardwareInfo", "command", "01 3C"],
    ["pairingFinished", "network", "09 03 01 08 00 12 03 61 70 70"],
  ])("%s is sent as specified", (name, pipe, expected) => {
    expect(REQUESTS[name].pipe).toBe(pipe);
    expect(toPackets(REQUESTS[name].bytes)).toEqual([bytes(expected)]);
  });

  test("success is 0 in a command's answer and 1 in protobuf", () => {
    expect(isAccepted("command", messageOf("02 01 00"))).toBe(true);
    expect(isAccepted("command", messageOf("02 01 01"))).toBe(false);
    expect(isAccepted("network", messageOf("04 03 81 08 01"))).toBe(true);
    expect(isAccepted("network", messageOf("04 03 81 08 02"))).toBe(false);
  });

  test("reads statuses from an answer and from a push", () => {
    const answer = messageOf("0B 53 00 08 01 00 0A 01 00 46 01 55");
    expect(readStatuses(answer)).toEqual({ busy: 0, recording: 0, batteryPct: 85 });
    expect(readStatuses(messageOf("05 93 00 0A 01 01"))).toEqual({ recording: 1 });
    expect(readStatuses(messageOf("0B 93 00 0D 04 00 00 0A 01 46 01 10"))).toEqual({
      batteryPct: 16,
    });
  });

  test("two-byte status ids are big-endian, in the query and in a push", () => {
    expect(toPackets(watchStatuses(STATUS_FORMS[1]).bytes)).toEqual([
      bytes("0D 56 0006 0008 000A 0021 0045 0046"),
    ]);
    expect(readStatuses(messageOf("0A 96 00 010A 01 00 000A 01 01"))).toEqual({ recording: 1 });
  });

  test("reads a real camera's hardware info from six packets, and frames it the same way", () => {
    const [message] = messagesOf(HARDWARE_INFO);
    expect(readHardwareInfo(message)).toEqual({
      model: "HERO12 Black",
      firmware: "H23.01.01.99.56",
    });
    expect(toPackets(message)).toEqual(HARDWARE_INFO);
  });

  test("accepts the 16-bit length that only a camera sends", () => {
    expect(messageOf("40 00 02 5B 00")).toEqual(bytes("5B 00"));
  });

  test("drops a message that lost a packet, and reads the next", () => {
    const onFault = jest.fn();
    const packets = [...HARDWARE_INFO.toSpliced(2, 1), bytes("02 5B 00")];
    expect(messagesOf(packets, onFault)).toEqual([bytes("5B 00")]);
    expect(onFault).toHaveBeenCalledTimes(1);
  });

  test("any message survives framing, also after random packets", () => {
    const noise = fc.array(fc.uint8Array({ maxLength: 20 }), { maxLength: 60 });
    const anyMessage = fc.uint8Array({ minLength: 1, maxLength: 700, size: "max" });
    fc.assert(
      fc.property(noise, anyMessage, (packets, message) => {
        const read = messagesOf([...packets, ...toPackets(message)]);
        expect(read.at(-1)).toEqual(message);
        for (const each of read) {
          expect(each.length).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
          readStatuses(each);
          readHardwareInfo(each);
        }
      }),
      { seed: 1 },
    );
  });
});

describe("a GoPro's media list", () => {
  test("reads the specification's example, whose numbers are strings", () => {
    const fs = [
      { n: "GX010001.MP4", cre: "1656931398", mod: "1656931398", glrv: "1366268", s: "27469309" },
    ];
    const [recording] = readRecordings({
      id: "1554375628411872255",
      media: [{ d: "100GOPRO", fs }],
    });
    expect(recording.cameraTime).toBe(1656931398000);
    expect(recording.chapters).toEqual([
      {
        number: 1,
        full: { folder: "100GOPRO", name: "GX010001.MP4", sizeBytes: 27469309 },
        preview: { folder: "100GOPRO", name: "GL010001.LRV", sizeBytes: 1366268 },
      },
    ]);
  });

  test("groups chapters by recording, newest first, and leaves photos out", () => {
    const fs = [
      { n: "GH020078.MP4", cre: 10, s: 5e9 },
      { n: "GH010079.MP4", cre: 20, s: 1 },
      { n: "GOPR0080.JPG", cre: 30, s: 1 },
      { n: "GH010078.MP4", cre: 10, s: 12e9 },
    ];
    const names = readRecordings({ media: [{ d: "100GOPRO", fs }] }).map(({ chapters }) =>
      chapters.map(({ full }) => full.name),
    );
    expect(names).toEqual([["GH010079.MP4"], ["GH010078.MP4", "GH020078.MP4"]]);
  });

  test("lists a 360 video as one that cannot be used", () => {
    const fs = [{ n: "GS010012.360", cre: 10, s: 5e9 }];
    expect(readRecordings({ media: [{ d: "100GOPRO", fs }] })).toMatchObject([
      { isSpherical: true },
    ]);
  });

  test.each([null, {}, { media: [{ d: "../..", fs: [] }] }])("refuses %j", (list) => {
    expect(() => readRecordings(list)).toThrow("could not be read");
  });
});
