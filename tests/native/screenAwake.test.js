import { act, renderHook } from "@testing-library/react-native";
import { mockPhone } from "expo-keep-awake";
import { useScreenAwake } from "../../src/hooks/common/useScreenAwake.js";

// As on Android, the tags outlive the Activity, whose window holds the flag.
jest.mock("expo-keep-awake", () => {
  const [mockPhone, tags] = [{ window: {} }, new Set()];
  return {
    mockPhone,
    activateKeepAwakeAsync: async (tag) => {
      if (tags.size === 0) mockPhone.window.staysOn = true;
      tags.add(tag);
    },
    deactivateKeepAwake: async (tag) => {
      if (!mockPhone.window) throw new Error("The current activity is no longer available");
      if (tags.delete(tag) && tags.size === 0) mockPhone.window.staysOn = false;
    },
  };
});

test("the screen stays on after the app is swiped away and opened again", async () => {
  const settle = () => act(() => new Promise(setImmediate));
  const first = renderHook(useScreenAwake);
  await settle();
  mockPhone.window = null;
  first.unmount();
  await settle();

  mockPhone.window = {};
  const second = renderHook(useScreenAwake);
  await settle();
  expect(mockPhone.window.staysOn).toBe(true);
  second.unmount();
  await settle();
  expect(mockPhone.window.staysOn).toBe(false);
});
