import { act, render, renderHook } from "@testing-library/react-native";
import { mockCamera } from "expo-camera";
import { mockDisk } from "expo-file-system";
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";
import { shareAsync } from "expo-sharing";
import { Viewfinder } from "../../src/components/video/Viewfinder";
import { useClipSeek } from "../../src/hooks/video/useClipSeek";
import * as files from "../../src/services/files/fileService";
import { saveToGallery } from "../../src/services/video/gallery";

// Follows the types that expo-file-system publishes. It has no `bytes()`, so a whole read fails.
jest.mock("expo-file-system", () => {
  const mockDisk = { entries: new Map(), root: "file:///first", openHandles: 0 };
  const { entries } = mockDisk;
  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    create() {}
  }
  class File extends Directory {
    get exists() {
      return entries.has(this.uri);
    }
    get size() {
      return entries.get(this.uri).length;
    }
    create() {
      entries.set(this.uri, []);
    }
    delete() {
      entries.delete(this.uri);
    }
    async copy(to) {
      entries.set(to.uri, entries.get(this.uri));
    }
    async move(to) {
      await this.copy(to);
      this.delete();
    }
    open(mode) {
      const bytes = entries.get(this.uri);
      mockDisk.openHandles += 1;
      return {
        offset: mode === "wa" ? bytes.length : 0,
        size: bytes.length,
        close: () => (mockDisk.openHandles -= 1),
        readBytes(count) {
          return Uint8Array.from(bytes.slice(this.offset, this.offset + count));
        },
        writeBytes(added) {
          bytes.splice(this.offset, added.length, ...added);
        },
      };
    }
  }
  const Paths = {
    cache: "file:///cache",
    get document() {
      return mockDisk.root;
    },
  };
  return { mockDisk, Directory, File, Paths, FileMode: { ReadOnly: "r", Append: "wa" } };
});
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-media-library/legacy", () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const mockCamera = {
    recordAsync: jest.fn(async () => ({ uri: "file:///cache/a.mov" })),
    stopRecording: jest.fn(),
  };
  const CameraView = ({ ref, ...props }) => {
    Object.assign(mockCamera, { props });
    useImperativeHandle(ref, () => mockCamera);
    return null;
  };
  return { mockCamera, CameraView };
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

test("the camera records in video mode, and can be stopped after its view has gone", async () => {
  const onReady = jest.fn();
  const view = render(<Viewfinder facing="front" onReady={onReady} />);
  expect(mockCamera.props).toMatchObject({ mode: "video", facing: "front" });
  mockCamera.props.onCameraReady();
  const [[camera]] = onReady.mock.calls;
  expect(await camera.record(1000)).toEqual({ uri: "file:///cache/a.mov", name: "a.mov" });
  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxFileSize: 1000 });
  view.unmount();
  camera.stop();
  expect(mockCamera.stopRecording).toHaveBeenCalled();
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
