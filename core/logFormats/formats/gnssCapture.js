import { createGnssParser } from "../../devices/protocols/gnssStream.js";
import { blankRow } from "../rows/row.js";
import { readChunks } from "../source.js";

const BYTES_TRIED = 16_384;

const holdsFrames = (bytes) => {
  let found = false;
  createGnssParser({ onSample: () => (found = true) }).push(bytes.subarray(0, BYTES_TRIED));
  return found;
};

/** What a receiver sent, saved as it came. */
export const gnssCapture = {
  id: "gnss",
  name: "NMEA 0183 and UBX",
  matches: ({ text, bytes, csv }) =>
    !csv && (/\$G[A-Z](RMC|GGA),/.test(text) || holdsFrames(bytes)),
  *open(file) {
    function* readRows({ addRow, damage, wants }) {
      const parser = createGnssParser({
        onBadFrame: () => damage.dropRow("badChecksum"),
        onSample: ({ fix, channels, utcMs }) => {
          if (!fix) return;
          const { speedKph: speed, ...position } = fix;
          const wanted = Object.entries(channels ?? {}).filter(([name]) => wants(name));
          const row = Object.assign(blankRow(fix.tMs), position, { speed, utcMs });
          if (wanted.length > 0) row.channels = Object.fromEntries(wanted);
          addRow(row);
        },
      });
      yield* readChunks(file, parser.push);
      parser.flush();
    }
    return { readRows, speedUnit: "km/h" };
  },
};
