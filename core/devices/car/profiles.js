// From owners' published notes: timurrrr/RaceChronoDiyBleDevice, OBDb/Mazda-MX-5 and RaceChrono's
// forum. None has been tried on a car, and each brake scale is an estimate.
import { CHANNELS } from "../../model/channels.js";

const channelOf = (logged, fields) => {
  const { label, unit } = CHANNELS[logged];
  const address = { header: "", request: "", canId: "" };
  return { name: label, unit, isFast: unit !== "°C", isUnconfirmed: true, ...address, ...fields };
};
const asked = (logged, header, request, equation) =>
  channelOf(logged, { source: "request", header, request, equation });
const heard = (logged, canId, equation) => channelOf(logged, { source: "can", canId, equation });

/** Each is a list of channels. Mazda counts steering to the right, so its sign is turned. */
export const CAR_PROFILES = {
  mx5NdAsked: [
    asked("brakePct", "760", "222B0D", "MAX(0:MIN(100:(SIGNED(A)*256+B)/2.3))"),
    asked("oilC", "7E0", "221310", "(A*256+B)/100-40"),
  ],
  mx5NdHeard: [
    heard("brakePct", "078", "max(0, min(100, (bitsToUint(raw,28,12)-156)/2.56))"),
    heard("steeringDeg", "086", "(bytesToUint(raw,0,2)-16000)*0.1"),
    heard("rpm", "202", "bytesToUint(raw,0,2)/4"),
    heard("pedalPct", "202", "E/2.5"),
  ],
  mx5NcHeard: [
    heard("brakePct", "085", "max(0, min(100, (bytesToInt(raw,0,2)-102)*0.2))"),
    heard("steeringDeg", "081", "-bytesToInt(raw,2,2)"),
    heard("rpm", "201", "bytesToUint(raw,0,2)/4"),
  ],
  brzFirstAsked: [asked("oilC", "7E0", "2101", "AC-40")],
  brzFirstHeard: [
    heard("brakeBar", "0D1", "C*1.28"),
    heard("steeringDeg", "0D0", "bytesToIntLe(raw,0,2)*-0.1"),
    heard("rpm", "140", "bitsToUintLe(raw,16,14)"),
    heard("pedalPct", "140", "A/2.55"),
    heard("oilC", "360", "C-40"),
    heard("coolantC", "360", "D-40"),
  ],
  brzSecondHeard: [
    heard("brakeBar", "139", "F*1.28"),
    heard("steeringDeg", "138", "bytesToIntLe(raw,2,2)*-0.1"),
    heard("rpm", "040", "bitsToUintLe(raw,16,14)"),
    heard("pedalPct", "040", "E/2.55"),
    heard("oilC", "345", "D-40"),
    heard("coolantC", "345", "E-40"),
  ],
};
