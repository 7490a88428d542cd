import { createAudioPlayer, preload, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { openStandbyEngine } from "./voiceStandby";

// Each clip is a tone and then six seconds of silence. Speech takes no audio focus of its own,
// so the silence is what keeps music ducked and a Bluetooth helmet awake under the words.
const CLIPS = {
  rising: require("../../assets/tones/rising.mp3"),
  falling: require("../../assets/tones/falling.mp3"),
  level: require("../../assets/tones/level.mp3"),
  alarm: require("../../assets/tones/alarm.mp3"),
};
const TONE_SECONDS = 0.28;
const ENGINE_DEAD_SECONDS = TONE_SECONDS + 1.2;
const HELD_UP_MS = 2000;

// A browser could not fetch them once it has lost the network.
for (const clip of Object.values(CLIPS)) preload(clip);

let [players, keepsAudioActive] = [null, false];
let engine = Speech;
let cancelCall = () => {};

/** Loads the tones and asks for audio that plays on silent, in the background and over music. */
export const prepareVoice = async ({ isFilming = false } = {}) => {
  // On iOS a paused player ends the app's audio session, which the camera records its sound in.
  if (isFilming !== keepsAudioActive) {
    cancelCall();
    Object.values(players ?? {}).forEach((player) => player.remove());
    [players, keepsAudioActive] = [null, isFilming];
  }
  players ??= Object.fromEntries(
    Object.entries(CLIPS).map(([tone, clip]) => [
      tone,
      createAudioPlayer(clip, { updateInterval: 50, keepAudioSessionActive: isFilming }),
    ]),
  );
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
    allowsRecording: false,
    shouldPlayInBackground: true,
  });
};

/** Cuts off the call that is playing. */
export const hush = () => {
  cancelCall();
  return engine.stop();
};

/** Plays the tone and then any `text`, cutting off the call before. Needs `prepareVoice` first. */
export const say = async ({ tone, text, language }) => {
  cancelCall();
  const player = players[tone];
  const askedAt = performance.now();
  let current = true;
  let progress = null;
  const finish = () => {
    if (!current) return;
    current = false;
    progress?.remove();
    player.pause();
  };
  cancelCall = finish;
  let words = "waiting";
  const speak = () => {
    words = "asked";
    const onStart = () => (words = "started");
    engine.speak(text, { language, onStart, onDone: finish, onError: finish });
  };
  const changeEngine = () => {
    progress.remove();
    if (words === "started" || engine !== Speech) return;
    engine = openStandbyEngine() ?? Speech;
    if (engine !== Speech) speak();
  };

  await Promise.all([engine.stop(), player.seekTo(0)]);
  if (!current) return;
  // The player's events time the words, because Android stops JS timers in the background.
  progress = player.addListener("playbackStatusUpdate", ({ currentTime }) => {
    if (currentTime < TONE_SECONDS) return;
    if (words !== "waiting") {
      if (currentTime > ENGINE_DEAD_SECONDS) changeEngine();
      return;
    }
    // A phone call can hold the tone back, and the words would then be about the wrong corner.
    if (!text || performance.now() - askedAt > HELD_UP_MS) finish();
    else speak();
  });
  player.play();
};
