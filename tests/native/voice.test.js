import standby from "@mhpdev/react-native-speech";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { hush, prepareVoice, say } from "../../src/services/recording/voice.js";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock("@mhpdev/react-native-speech", () => ({
  __esModule: true,
  default: {
    speak: jest.fn(async () => {}),
    stop: async () => {},
    onFinish: jest.fn(),
    onError: () => {},
  },
}));
jest.mock("expo-audio", () => ({
  preload: () => {},
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const listeners = new Set();
    const player = {
      playing: false,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      remove: jest.fn(),
      seekTo: async () => {},
      addListener: (_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      reach: (currentTime) => listeners.forEach((listener) => listener({ currentTime })),
    };
    return player;
  }),
}));

let rising;
let falling;
beforeEach(async () => {
  jest.useFakeTimers();
  await prepareVoice();
  [rising, falling] = createAudioPlayer.mock.results.map(({ value }) => value);
  Speech.speak.mockClear();
});

test("calls sound on silent and in the background, over ducked music", () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
    allowsRecording: false,
    shouldPlayInBackground: true,
  });
});

test("the words wait for the tone, with no timer, and the clip ends with them", async () => {
  await say({ tone: "rising", text: "minus two tenths" });
  rising.reach(0.1);
  expect(Speech.speak).not.toHaveBeenCalled();
  rising.reach(0.3);
  rising.reach(0.4);
  expect(Speech.speak.mock.calls).toEqual([["minus two tenths", expect.anything()]]);
  expect(rising.playing).toBe(true);
  Speech.speak.mock.calls[0][1].onDone();
  expect(rising.playing).toBe(false);
});

test("a tone with no words gives the music back at once", async () => {
  await say({ tone: "rising" });
  rising.reach(0.3);
  expect([rising.playing, Speech.speak.mock.calls]).toEqual([false, []]);
});

test("a hushed call never reaches its words", async () => {
  await say({ tone: "rising", text: "minus two tenths" });
  await hush();
  rising.reach(0.3);
  expect([rising.playing, Speech.speak.mock.calls]).toEqual([false, []]);
});

test("a new call replaces the one before instead of queueing behind it", async () => {
  await say({ tone: "rising", text: "old" });
  Speech.stop.mockClear();
  await say({ tone: "falling", text: "new" });
  rising.reach(0.3);
  falling.reach(0.3);
  expect(Speech.stop).toHaveBeenCalled();
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(["new"]);
});

test("words that a phone call held up are dropped", async () => {
  await say({ tone: "falling", text: "plus one tenth" });
  jest.advanceTimersByTime(30_000);
  falling.reach(0.3);
  expect(Speech.speak).not.toHaveBeenCalled();
  expect(falling.playing).toBe(false);
});

test("while the phone films, the end of a call leaves the camera its audio session", async () => {
  await prepareVoice({ isFilming: true });
  expect(rising.remove).toHaveBeenCalled();
  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

if (Platform.OS === "android") {
  test("the words go on after the app is swiped away, which silences expo-speech for good", async () => {
    const play = async (text) => {
      await say({ tone: "rising", text });
      const player = createAudioPlayer.mock.results.findLast(({ value }) => value.playing).value;
      [0.3, 1, 2, 3].forEach(player.reach);
    };
    Speech.speak.mockImplementationOnce((_, { onStart }) => onStart());
    for (const text of ["before", "first after", "second after"]) await play(text);
    expect(standby.speak.mock.calls.map(([text]) => text)).toEqual(["first after", "second after"]);
    expect(Speech.speak).toHaveBeenCalledTimes(2);
  });
}
