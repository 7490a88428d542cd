import { act, render, screen } from "@testing-library/react-native";
import { mockCamera } from "expo-camera";
import { getOrientationAsync, Orientation } from "expo-screen-orientation";
import { SessionCamera } from "../../src/components/video/SessionCamera.js";
import { clipLibrary } from "../../src/services/video/videoService.js";
import { letPass } from "./support/letPass.js";
import { permissions, resetPhone, setAppState } from "./support/phoneSystem.js";

jest.useFakeTimers();
jest.mock("expo-file-system", () => require("./support/expoFileSystem.js"));
jest.mock("react-redux", () => {
  const current = { id: "s", startedAt: 0, camera: "front" };
  return { useSelector: (select) => select({ session: { current } }) };
});
jest.mock("react-i18next", () => {
  const translation = { t: (key) => key };
  return { useTranslation: () => translation };
});
jest.mock("../../src/components/common/index.js", () => ({ Badge: "Badge" }));
jest.mock("../../src/services/video/videoService.js", () => ({
  clipLibrary: { addFilmed: jest.fn() },
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  getOrientationAsync: jest.fn(),
}));
// Like CameraX, it takes the screen's orientation once, when the view opens.
jest.mock("expo-camera", () => {
  const { Component } = require("react");
  const { expoPermission } = require("./support/phoneSystem.js");
  const Camera = {};
  [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync] =
    expoPermission("camera");
  [Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync] =
    expoPermission("microphone");
  const mockCamera = {};
  class CameraView extends Component {
    componentDidMount() {
      this.orientation = mockCamera.screen;
      mockCamera.props = this.props;
      setTimeout(this.props.onCameraReady, 100);
    }
    recordAsync() {
      mockCamera.clips.push(this.orientation);
      return new Promise((resolve) => (this.finish = resolve));
    }
    stopRecording() {
      this.finish({ uri: "file:///cache/a.mov" });
    }
    render() {
      return null;
    }
  }
  return { mockCamera, Camera, CameraView };
});

const turnScreen = (orientation) => {
  mockCamera.screen = orientation;
  getOrientationAsync.mockResolvedValue(orientation);
};

beforeEach(() => {
  resetPhone("camera", "microphone");
  turnScreen(Orientation.LANDSCAPE_LEFT);
  mockCamera.clips = [];
  clipLibrary.addFilmed.mockClear();
});

test("with the permissions held it films one clip, asks for nothing, and keeps it", async () => {
  render(<SessionCamera />);
  await letPass(5000);
  expect([mockCamera.clips.length, permissions.asked]).toEqual([1, []]);
  expect(mockCamera.props).toMatchObject({ mode: "video", facing: "front" });
  screen.unmount();
  await letPass(100);
  expect(clipLibrary.addFilmed.mock.calls).toEqual([
    ["s", { uri: "file:///cache/a.mov", name: "a.mov" }, expect.any(Number)],
  ]);
});

test("a refusal is asked for once", async () => {
  resetPhone();
  permissions.refused.add("camera");
  render(<SessionCamera />);
  for (const state of ["background", "active", "active"]) {
    await letPass(300);
    act(() => setAppState(state));
  }
  expect([permissions.asked, screen.toJSON().props.label]).toEqual([["camera"], "camera.noVideo"]);
});

test("filming waits for landscape, and starts afresh when the phone is turned over", async () => {
  turnScreen(Orientation.PORTRAIT_UP);
  render(<SessionCamera />);
  const turns = [Orientation.LANDSCAPE_LEFT, Orientation.LANDSCAPE_RIGHT];
  for (const orientation of turns) {
    await letPass(1200);
    turnScreen(orientation);
  }
  await letPass(1200);
  expect(mockCamera.clips).toEqual(turns);
});

test("a clip begun in the hand ends when the phone goes into its mount", async () => {
  render(<SessionCamera />);
  await letPass(5000);
  act(() => mockCamera.props.onResponsiveOrientationChanged({ orientation: "landscapeLeft" }));
  await letPass(5000);
  expect(mockCamera.clips).toHaveLength(2);
});
