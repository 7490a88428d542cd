// Import this first in a test that renders the whole app.

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));
jest.mock("expo-audio", () => ({
  preload: () => {},
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play: () => {}, pause: () => {} }),
}));
jest.mock("expo-sensors", () => ({}));
jest.mock("expo-video", () => ({ VideoView: "VideoView" }));
jest.mock("expo-media-library/legacy", () => ({}));
jest.useFakeTimers();
