import { createPositionSelector } from "./positionSelector.js";
import { createSessionClock } from "./sessionClock.js";
import { createSourceClock } from "./sourceClock.js";
import { createJumpWatch } from "./wallClockSteps.js";

// Who is believed when two devices give a position, or the same channel.
const PREFERENCE = ["gnss", "logger", "carwifi", "obd", "phone"];
const CHANNEL_HELD_MS = 3000;
const MAX_CHANNELS = 256;

/** Merges the samples of the devices given to `add` onto one clock, and marks their dropouts. */
export const createSessionFeed = ({ clock, wallClock = clock.now, ...listeners }) => {
  const { onFix, onChannels, onGap, onStatus } = listeners;
  const sessionClock = createSessionClock(clock, wallClock());
  const members = new Map();
  const channelOwners = new Map();
  let positionSourceId = null;
  let lastRowMs = -Infinity;
  let fixAgeMs = 0;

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
    clock: sessionClock,
    onFix: (fix) => {
      sessionClock.follow(fix.tMs + fixAgeMs);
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
    // A slower link must not put a row before the last one.
    lastRowMs = lastRowMs - tMs < CHANNEL_HELD_MS ? Math.max(lastRowMs, tMs) : tMs;
    onChannels({ tMs: lastRowMs, channels: kept });
  };

  const endGap = (member, toMs) => {
    if (!member.isDown) return;
    member.isDown = false;
    onGap({ deviceId: member.device.id, fromMs: member.heardAtMs, toMs });
  };

  const receive = (member, sample) => {
    const { fix, channels, tMs: deviceMs = fix?.tMs, ageMs = 0 } = sample;
    // Until it has a position, a receiver's clock may be anything.
    const isTimed = deviceMs !== undefined && (fix || member.clock.offsetMs() !== null);
    const mappedMs = isTimed
      ? member.clock.map(deviceMs, sample, members.get(positionSourceId)?.clock.offsetMs())
      : null;
    const tMs = mappedMs ?? sessionClock.now() - ageMs;
    endGap(member, tMs);
    member.heardAtMs = tMs;
    if (fix && mappedMs !== null) {
      fixAgeMs = ageMs;
      selector.add(member.device.id, member.rank, { ...fix, tMs });
    }
    if (channels) passChannels(member.rank, tMs, channels);
  };

  return {
    now: sessionClock.now,
    add: (device) => {
      const rank = PREFERENCE.indexOf(device.type) * 100 + members.size;
      const sourceClock = createSourceClock({
        sessionClock,
        wall: createJumpWatch(clock, wallClock),
        mayFollowWall: device.type === "phone",
      });
      const member = { device, rank, clock: sourceClock, heardAtMs: null, isDown: false };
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
