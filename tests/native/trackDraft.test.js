import { act, renderHook } from "@testing-library/react-native";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { useTrackDraft } from "../../src/hooks/tracks/useTrackDraft.js";

const { track } = generateDrive({ laps: 1, rateHz: 1 });

test("a tap that reaches an earlier render's callback acts on the draft as it is now", () => {
  const { result } = renderHook(useTrackDraft);
  act(() => result.current.begin({ ...track, sectorLines: [] }));
  act(() => result.current.select({ field: "startLine", index: 0 }));
  const { placeSelected } = result.current;

  act(() => result.current.reshapeSelected({ widenM: 5 }));
  const widened = result.current.track.startLine;
  act(() => result.current.addSector());
  act(() => placeSelected(track.outline[Math.floor(track.outline.length / 2)]));

  expect(result.current.track.startLine).toEqual(widened);
  expect(result.current.track.sectorLines).toHaveLength(1);
  expect(result.current.selected).toEqual({ field: "sectorLines", index: 0 });
});
