import { createPositionSelector } from "./positionSelector.js";
import { createSessionClock, createSourceClock } from "./sourceClock.js";

// Who is believed when two devices give a position, or the same channel.
const PREFERENCE = ["gnss", "logger", "carwifi", "obd", "phone"];
const CHANNEL_HELD_MS = 3000;
const MAX_CHANNELS = 256;

/** Merges the samples of the devices given to `add` onto one clock, and marks their dropouts. */
export const createSessionFeed = ({ clock, onFix, onChannels, onGap, onStatus }) => {
  const sessionClock = createSessionClock(clock);
  const members = new Map();
  const channelOwners = new Map();
  let positionSourceId = null;
  let lastRowMs = -Infinity;

  const announce = () =>
    onStatus?.({
      positionSourceId,
      devices: [...members.values()].map(({ device }) => ({
        id: device.id,
        type: device.type,
        status: device.status(),
      })),
    });

  const selector = createPositionSelector({
    clock,
    onFix: (fix) => {
      sessionClock.follow(fix.tMs);
      onFix(fix);
    },
    onSwitch: (id) => {
      positionSourceId = id;
      announce();
    },
  });

  const passChannels = (rank, tMs, channels) => {
    let kept = null;
    for (const name in channels) {
      const owner = channelOwners.get(name);
      if (owner && owner.rank < rank && tMs - owner.tMs < CHANNEL_HELD_MS) continue;
      if (!owner && channelOwners.size >= MAX_CHANNELS) continue;
      channelOwners.set(name, { rank, tMs });
      (kept ??= {})[name] = channels[name];
    }
    if (!kept) return;
    // Steering the clock, or a slower link, must not put a row before the last one.
    lastRowMs = lastRowMs - tMs < CHANNEL_HELD_MS ? Math.max(lastRowMs, tMs) : tMs;
    onChannels({ tMs: lastRowMs, channels: kept });
  };

  const endGap = (member, toMs) => {
    if (!member.isDown) return;
    member.isDown = false;
    onGap({ deviceId: member.device.id, fromMs: member.heardAtMs, toMs });
  };

  const receive = (member, { fix, channels, tMs: deviceMs = fix?.tMs }) => {
    const nowMs = sessionClock.now();
    const peerOffsetMs = members.get(positionSourceId)?.clock.offsetMs;
    // Until it has a position, a receiver's clock may be anything.
    const isTimed = deviceMs !== undefined && (fix || member.clock.offsetMs !== null);
    const tMs = isTimed ? member.clock.map(deviceMs, nowMs, peerOffsetMs) : nowMs;
    endGap(member, tMs ?? nowMs);
    member.heardAtMs = tMs ?? nowMs;
    if (fix && tMs !== null) selector.add(member.device.id, member.rank, { ...fix, tMs });
    if (channels) passChannels(member.rank, tMs ?? nowMs, channels);
  };

  return {
    now: sessionClock.now,
    add: (device) => {
      const rank = PREFERENCE.indexOf(device.type) * 100 + members.size;
      const member = { device, rank, clock: createSourceClock(), heardAtMs: null, isDown: false };
      member.stops = [
        device.subscribe((sample) => receive(member, sample)),
        device.onStatus((status) => {
          // The recorder marks lost positions itself, and a silent phone is no more than that.
          const isLost = status !== "connected";
          if (isLost && member.heardAtMs !== null && device.type !== "phone") member.isDown = true;
          announce();
        }),
      ];
      members.set(device.id, member);
      announce();
    },
    close: () => {
      for (const member of members.values()) {
        member.stops.forEach((stop) => stop());
        endGap(member, sessionClock.now());
      }
    },
  };
};
