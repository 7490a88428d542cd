import "./support/wholeApp.js";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/App.js";
import { db } from "../../src/services/logbook/database.js";
import { listLaps } from "../../src/services/logbook/laps.js";
import { welcomeSeenSetting } from "../../src/services/preferences.js";
import { sessionControl } from "../../src/services/recording/recordingService.js";
import { say } from "../../src/services/recording/voice.js";
import { sessionState } from "../../src/services/runningSession.js";
import { startApp } from "../../src/store/startApp.js";
import { letPass } from "./support/letPass.js";

const mockBroken = new Set();
function mockPart(name) {
  if (mockBroken.has(name)) throw new Error(`${name} broke`);
  return null;
}
jest.mock("../../src/components/recording/GpsMark.js", () => ({
  GpsMark: () => mockPart("timer"),
}));
jest.mock("../../src/services/video/cameraPermission", () => ({ askForCamera: async () => true }));
jest.mock("../../src/hooks/video/useFilmingOrientation", () => ({
  useFilmingOrientation: () => "any",
}));
jest.mock("../../src/components/video/Viewfinder", () => ({
  Viewfinder: () => mockPart("camera"),
}));
jest.mock("expo-status-bar", () => ({ StatusBar: () => mockPart("navigation") }));
jest.mock("../../src/services/recording/voice.js", () => ({
  prepareVoice: async () => {},
  say: jest.fn(async () => {}),
}));

const press = async (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await letPass(300);
};

const driveWithBroken = async (part) => {
  mockBroken.add(part);
  await sessionControl.startDemo({ voice: true, camera: "back", driverSeed: 1, speed: 64 });
  render(<App initialRoutes={[{ name: "Tabs" }, { name: "LiveTimer" }]} />);
  await letPass(300);
};

beforeAll(async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await startApp();
  await welcomeSeenSetting.set(true);
});

afterEach(async () => {
  mockBroken.clear();
  await act(sessionControl.stop);
});

describe.each(["timer", "navigation"])("a fault in drawing the %s", (part) => {
  test("leaves recording, timing and the voice running, and Reload brings it back", async () => {
    await driveWithBroken(part);
    expect(screen.getByText("The session is still being timed and recorded.")).toBeOnTheScreen();
    say.mockClear();
    await letPass(1200);
    expect(await listLaps(db, sessionState.get().current.id)).not.toEqual([]);
    expect(say).toHaveBeenCalled();

    mockBroken.clear();
    await press("Reload");
    expect(screen.getByTestId("predicted")).toBeOnTheScreen();
  });

  test("can be reported", async () => {
    await driveWithBroken(part);
    mockBroken.clear();
    await press("Report this");
    expect(screen.getAllByDisplayValue(new RegExp(`${part} broke`))).not.toEqual([]);
  });
});

test("a fault in the camera costs only the video", async () => {
  await driveWithBroken("camera");
  expect(screen.getByText("No video")).toBeOnTheScreen();
  expect(screen.getByTestId("predicted")).toBeOnTheScreen();
});
