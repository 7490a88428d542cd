import "react-native-gesture-handler/jestSetup";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { setI18n } from "react-i18next";
import { Platform } from "react-native";
import Svg from "react-native-svg";
import { i18n } from "../../core/text/i18n.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { DrawnMap } from "../../src/components/map/DrawnMap.js";
import { TiledMap } from "../../src/components/map/TiledMap.js";
import { TrackMap } from "../../src/components/map/TrackMap.js";

setI18n(i18n);

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

const mockFit = jest.fn();
jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return createElement("MapView", props);
  };
  return { __esModule: true, default: MapView, Marker: "Marker", Polyline: "Polyline" };
});

const { track } = generateDrive({ laps: 1, rateHz: 1, sectors: 3 });
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });

test("iOS shows the platform's map, and Android with no Google key never mounts it", () => {
  render(<TrackMap track={track} />);
  const [shown, hidden] = Platform.OS === "ios" ? [TiledMap, DrawnMap] : [DrawnMap, TiledMap];
  expect(screen.UNSAFE_queryAllByType(shown)).toHaveLength(1);
  expect(screen.UNSAFE_queryAllByType(hidden)).toHaveLength(0);
});

test("the platform's map is fitted once it is ready, and reports taps and drags as places", () => {
  const [onPress, onLineDrag] = [jest.fn(), jest.fn()];
  const address = { field: "sectorLines", index: 1 };
  const line = { key: "second", address, centre: track.location, ends: track.outline.slice(0, 2) };
  const scene = {
    places: track.outline,
    outline: track.outline,
    lines: [line],
    paths: [],
    dots: [],
  };
  render(<TiledMap numbered padding={{}} {...scene} {...{ onPress, onLineDrag }} />);
  const map = screen.UNSAFE_getByType("MapView");

  fireEvent(map, "mapReady");
  expect(mockFit).not.toHaveBeenCalled();
  fireEvent(map, "layout");
  const [southWest, northEast] = mockFit.mock.lastCall[0];
  const latitudes = track.outline.map(({ lat }) => lat);
  expect(southWest.latitude).toBeCloseTo(Math.min(...latitudes), 6);
  expect(northEast.latitude).toBeCloseTo(Math.max(...latitudes), 6);

  fireEvent(map, "press", at(1, 2));
  fireEvent(map, "press", { nativeEvent: { action: "marker-press" } });
  expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  fireEvent(screen.UNSAFE_getByType("Marker"), "dragEnd", at(3, 4));
  expect(onLineDrag).toHaveBeenCalledWith(address, { lat: 3, lon: 4 });
});

test("the drawn map fits the track, and moves a dot without drawing the track again", () => {
  const padding = { top: 10, bottom: 10, left: 10, right: 10 };
  const scene = { places: track.outline, outline: track.outline, lines: [], paths: [], padding };
  const withDot = (place) => <DrawnMap {...scene} dots={[{ id: "car", color: "red", ...place }]} />;
  const { rerender } = render(withDot(track.outline[0]));
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 300, height: 200 } } });
  const drawing = () => screen.UNSAFE_getByType(Svg).props;
  const before = drawing();

  const north = track.outline.reduce((best, point) => (point.lat > best.lat ? point : best));
  const south = track.outline.reduce((best, point) => (point.lat < best.lat ? point : best));
  const [top, bottom] = [north, south].map((place) => {
    rerender(withDot(place));
    return screen.getByTestId("map-dot-car").props.style[1].transform[1].translateY;
  });
  expect(top).toBeGreaterThan(9.9);
  expect(top).toBeLessThan(100);
  expect(top + bottom).toBeCloseTo(200);
  expect(drawing()).toBe(before);
});
