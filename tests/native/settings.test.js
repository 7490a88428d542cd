import "./support/wholeApp.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/App.js";
import { PALETTES } from "../../src/constants/theme.js";
import { api, dataPolicy } from "../../src/services/cloud/cloudService.js";
import { db } from "../../src/services/logbook/database.js";
import { seedSession } from "../support/seedSession.js";
import { letPass } from "./support/letPass.js";

jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "US" }] }));

// None is the default. The objects lack fields, as one stored by an earlier release may.
const STORED = {
  appearance: "dark",
  units: "metric",
  welcomeSeen: true,
  serverUrl: "http://127.0.0.1:9",
  dataPolicy: { mobileDataPaused: true },
  lastSetup: { vehicleName: "Red kart" },
  analysisLayout: { panes: [], channelIds: ["speedKph", "heading"] },
};

test("every stored setting is in effect after a restart", async () => {
  global.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
  await AsyncStorage.multiSet(
    Object.entries(STORED).map(([key, value]) => [`setting:${key}`, JSON.stringify(value)]),
  );
  render(<App />);
  await letPass(300);

  expect(screen.getByText(/No sessions yet/)).toHaveStyle({ color: PALETTES.dark.text });
  expect(screen.queryByText("Get started")).toBeNull();

  await expect(api.request("GET", "/health")).rejects.toMatchObject({ code: "blocked" });
  await dataPolicy.set({ ...dataPolicy.get(), mobileDataPaused: false });
  await expect(api.request("GET", "/health")).rejects.toMatchObject({ code: "offline" });
  expect(fetch).toHaveBeenCalledWith("http://127.0.0.1:9/health", expect.anything());

  await seedSession(db, { laps: 2, rateHz: 5 });
  fireEvent.press(screen.getByRole("tab", { name: "Analysis" }));
  await letPass(300);
  expect(screen.getAllByText(/km\/h/)).not.toEqual([]);
  expect(screen.getAllByText(/Heading/)).not.toEqual([]);

  fireEvent.press(screen.getByRole("tab", { name: "Home" }));
  fireEvent.press(screen.getByRole("button", { name: "New session" }));
  await letPass(300);
  expect(screen.getByDisplayValue("Red kart")).toBeOnTheScreen();
});
