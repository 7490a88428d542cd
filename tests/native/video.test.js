import { act, renderHook } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { mockDisk } from "expo-file-system";
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";
import { shareAsync } from "expo-sharing";
import { useClipSeek } from "../../src/hooks/video/useClipSeek";
import * as files from "../../src/services/files/fileService";
import { saveToGallery } from "../../src/services/video/gallery";

jest.mock("expo-file-system", () => require("./support/expoFileSystem.js"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-media-library/legacy", () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));

describe("a document from Android's picker", () => {
  const uri = "content://media/document/video%3A7";
  const pick = () => {
    mockDisk.entries.clear();
    mockDisk.entries.set(uri, [1, 2, 3]);
    getDocumentAsync.mockResolvedValue({ assets: [{ name: "lap.mp4", size: 3, uri }] });
    return files.pickFile();
  };
  const onDisk = () => [...mockDisk.entries.keys()];

  test("is read by range and let go, and stays where it was", async () => {
    const picked = await pick();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
    const parts = await Promise.all([0, 2].map((offset) => files.readRange(picked, offset, 2)));
    expect(parts.map((part) => [...part])).toEqual([[1, 2], [3]]);
    await files.deleteFile(picked);
    await files.deleteFile(picked);
    expect(onDisk()).toEqual([uri]);
  });

  test("is stored as a copy", async () => {
    const picked = await pick();
    await files.storeFile(picked, "kept.mp4");
    await files.deleteFile(picked);
    expect(onDisk()).toEqual([uri, "file:///first/files/kept.mp4"]);
  });

  test("leaves nothing behind when the disk fills", async () => {
    const picked = await pick();
    mockDisk.isFull = true;
    await expect(files.storeFile(picked, "kept.mp4")).rejects.toThrow("ENOSPC");
    mockDisk.isFull = false;
    expect(onDisk()).toEqual([uri]);
  });
});

describe("stored files", () => {
  test("are moved in, appended to and read by range", async () => {
    mockDisk.entries.set("file:///cache/picked", [1, 2, 3]);
    const ref = await files.storeFile({ uri: "file:///cache/picked" }, "clip.mp4");
    await files.appendBytes(ref, Uint8Array.of(4, 5));
    expect([...(await files.readRange(ref, 2, 100))]).toEqual([3, 4, 5]);
    expect(await files.readRange(ref, 9, 1)).toHaveLength(0);
    expect(mockDisk.entries.has("file:///cache/picked")).toBe(false);
    expect(mockDisk.openHandles).toBe(0);

    await files.shareFile({ ref, name: "Spa/lap 1.mp4", mimeType: "video/mp4" });
    expect(shareAsync.mock.calls[0][0]).toBe("file:///cache/shared/Spa lap 1.mp4");
    await files.deleteFile(ref);
    expect(await files.fileSize(ref)).toBeNull();
    await expect(files.readRange(ref, 0, 1)).rejects.toMatchObject({ code: "fileMissing" });
  });

  test("are found after the system moves the app's folder", async () => {
    mockDisk.root = "file:///second";
    mockDisk.entries.set("file:///second/files/old.mp4", [1]);
    expect(await files.playableUri("old.mp4")).toBe("file:///second/files/old.mp4");
  });

  test("reach the gallery with permission to add only", async () => {
    await files.appendBytes("export.mp4", Uint8Array.of(1));
    requestPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValueOnce({ granted: true });
    await expect(saveToGallery("export.mp4")).rejects.toThrow("Allow it in Settings");
    await saveToGallery("export.mp4");
    expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
    expect(saveToLibraryAsync.mock.calls).toEqual([[await files.playableUri("export.mp4")]]);
  });
});

test("the player seeks once loaded, to the latest time, and leaves scrubbing mode to play", () => {
  const listeners = new Set();
  const addListener = (_, listener) =>
    listeners.add(listener) && { remove: () => listeners.delete(listener) };
  const player = { status: "loading", addListener };
  const { rerender } = renderHook((seconds) => useClipSeek(player, null, seconds), {
    initialProps: 1,
  });
  rerender(2);
  expect(player.currentTime).toBeUndefined();
  act(() => listeners.forEach((listener) => listener({ status: "readyToPlay" })));
  expect(player).toMatchObject({
    currentTime: 2,
    scrubbingModeOptions: { scrubbingModeEnabled: true },
  });
  rerender(null);
  expect(player.scrubbingModeOptions.scrubbingModeEnabled).toBe(false);
});

test("a clip that has played goes back to where it was last held, as often as asked", () => {
  let chased = 0;
  const player = {
    status: "readyToPlay",
    // As expo-video's seeker on iOS.
    set currentTime(seconds) {
      if (this.scrubbingModeOptions.scrubbingModeEnabled) {
        if (seconds === chased) return;
        chased = seconds;
      }
      this.shown = seconds;
    },
  };
  const { rerender } = renderHook((seconds) => useClipSeek(player, null, seconds), {
    initialProps: 0,
  });
  for (const seconds of [0, 0, 7, 7, 0]) {
    rerender(null);
    player.shown = 60;
    rerender(seconds);
    expect(player.shown).toBe(seconds);
  }
});
