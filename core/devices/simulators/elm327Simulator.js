import { hexByte, toBytes, toText } from "../protocols/bytes.js";
import { idText } from "../protocols/canLines.js";
import { SERIAL_PIPES } from "../protocols/gatt.js";
import { serialSimulator } from "./serialSimulator.js";
import { askModules, BROADCASTS, BUS_TICK_MS } from "./simulatedCar.js";

const BUS_MS = 15;
// Unless told how many lines to expect, an ELM327 waits for more after the last one.
const TIMER_MS = 60;
const BUFFER_BYTES = 512;
// 38,400 baud.
const BYTES_A_TICK = 3.84 * BUS_TICK_MS;
const MAX_STN_FILTERS = 16;
const MAX_COMMAND_LENGTH = 64;

const DEFAULTS = { E: "1", S: "1", H: "0", SH: "7DF", CRA: "", FCSM: "0", CF: "000", CM: "000" };
const SETTING =
  /^(?:(E|S|H|L|AT|CAF|CSM|FCSM)([01])|(SP)([06])|(SH|CF|CM|FCSH)(\w{3})|(CRA)(\w{3}|)|(FCSD)(\w+))$/;
const FACTS = { Z: "\r\rELM327 v1.5", DPN: "A6", RV: "13.8V", AR: "OK" };

const canFrames = (message) => {
  if (message.length <= 7) return [[message.length, ...message]];
  const frames = [[0x10, message.length, ...message.slice(0, 6)]];
  for (let at = 6; at < message.length; at += 7) {
    frames.push([0x20 + frames.length, ...[...message, ...Array(6).fill(0)].slice(at, at + 7)]);
  }
  return frames;
};

/**
 * `car.ignition`, and `car.answerMs` for a slow car, can be changed while it runs.
 * A clone takes neither batches nor line counts.
 * `isStn` makes it an OBDLink, with a filter for each id and a link fast enough for the whole bus.
 */
export const createElm327Simulator = ({ playback, car = { ignition: true }, isClone, isStn }) =>
  serialSimulator(SERIAL_PIPES.generic, (peer) => {
    let settings = DEFAULTS;
    let stnFilters = [];
    // The command in hand. The next character stops it, and is lost.
    let running = null;
    let typed = "";

    const print = (text) => peer.send(toBytes(text));
    const lineOf = (id, bytes) =>
      [...(settings.H === "1" ? [id] : []), ...[...bytes].map(hexByte)].join(
        settings.S === "1" ? " " : "",
      );

    const configure = (command) => {
      const [name, value] =
        SETTING.exec(command)
          ?.slice(1)
          .filter((part) => part !== undefined) ?? [];
      if (command === "Z") settings = DEFAULTS;
      if (command === "AR") settings = { ...settings, CRA: "" };
      if (name) settings = { ...settings, [name]: value };
      return name ? "OK" : (FACTS[command] ?? "?");
    };

    const configureStn = (command) => {
      const [, id] = /^FPA(\w{3}),7FF$/.exec(command) ?? [];
      if (id) return stnFilters.push(parseInt(id, 16)) > MAX_STN_FILTERS ? "OUT OF MEMORY" : "OK";
      if (command === "FAC") stnFilters = [];
      return { I: "STN2255 v5.6.19", P31: "OK", CMM0: "OK", FAC: "OK" }[command] ?? "?";
    };

    const askCar = (command) => {
      const [, request, hint] = /^((?:[0-9A-F]{2}){2,7})(\d?)$/.exec(command) ?? [];
      if (!request || (isClone && hint)) return ["?"];
      if (!car.ignition)
        return request === "0100" ? ["SEARCHING...", "UNABLE TO CONNECT"] : ["NO DATA"];
      if (isClone && /^01..../.test(request)) return ["NO DATA"];
      const lines = askModules(settings.SH, request, playback.channels())
        .filter(({ id }) => (settings.CRA ? id === settings.CRA : id.startsWith("7E")))
        .flatMap(({ id, message }) =>
          (settings.H === "1" ? canFrames(message) : [message]).map((bytes) => lineOf(id, bytes)),
        );
      return lines.length > 0 ? lines.slice(0, Number(hint) || undefined) : ["NO DATA"];
    };

    const monitor = (passes) => {
      const run = (running = { tMs: 0, heldBytes: 0 });
      const tick = () => {
        if (running !== run) return;
        run.tMs += BUS_TICK_MS;
        const due = BROADCASTS.filter(
          ({ id, everyMs }) => car.ignition && run.tMs % everyMs === 0 && passes(id),
        );
        const channels = playback.channels();
        const text = due
          .map(({ id, payload }) => `${lineOf(idText(id), payload(channels))}\r`)
          .join("");
        run.heldBytes = isStn ? 0 : Math.max(0, run.heldBytes + text.length - BYTES_A_TICK);
        if (run.heldBytes > BUFFER_BYTES) {
          running = null;
          print("BUFFER FULL\r\r>");
        } else if (text) print(text);
        peer.after(BUS_TICK_MS, tick);
      };
      peer.after(BUS_TICK_MS, tick);
    };

    const obey = (text) => {
      const command = text.replace(/\s/g, "").toUpperCase();
      const [filter, mask] = [settings.CF, settings.CM].map((digits) => parseInt(digits, 16));
      if (command === "ATMA") return monitor((id) => (id & mask) === (filter & mask));
      if (command === "STM" && isStn) return monitor((id) => stnFilters.includes(id));
      const echo = settings.E === "1" ? `${text}\r` : "";
      const set = { AT: configure, ST: isStn ? configureStn : () => "?" }[command.slice(0, 2)];
      const lines = set ? [set(command.slice(2))] : askCar(command);
      const waitMs = set || command.length % 2 ? BUS_MS : TIMER_MS;
      const run = (running = {});
      return peer.after(set ? waitMs : (car.answerMs ?? waitMs), () => {
        if (running !== run) return;
        running = null;
        print(`${echo}${lines.join("\r")}\r\r>`);
      });
    };

    return (bytes) => {
      for (const character of toText(bytes, "latin1")) {
        if (running) {
          running = null;
          print("STOPPED\r\r>");
        } else if (character === "\r") {
          obey(typed);
          typed = "";
        } else typed = (typed + character).slice(-MAX_COMMAND_LENGTH);
      }
    };
  });
