import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useContentWidth } from "../../hooks/summary/useContentWidth.js";
import { lapColumns } from "./lapColumns.js";
import { LapRow } from "./LapRow.js";
import { LapTableHead } from "./LapTableHead.js";

/** A longer table has its page to itself, and so can keep its heading in view. */
export const MOST_LAPS_ABOVE_DETAILS = 25;

const HEAD = { id: "head" };
// The list counts the page's own content, above it, as 0.
const HEAD_STICKS = [1];

/** The lap table as a page's `list`, so that a 24-hour race draws only the laps in view. */
export const useLapTable = ({ session: { track }, laps, gaps, figures }, onOpen) => {
  const [page, setPage] = useState(0);
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const data = useMemo(() => [HEAD, ...laps], [laps]);
  const columns = useMemo(() => {
    const splitCount = laps.reduce((most, { sectorMs }) => Math.max(most, sectorMs.length), 0);
    return lapColumns({ track, splitCount, page, width, fontScale });
  }, [laps, track, page, width, fontScale]);

  return {
    data,
    stickyHeaderIndices: laps.length > MOST_LAPS_ABOVE_DETAILS ? HEAD_STICKS : undefined,
    initialNumToRender: 14,
    renderItem: ({ item }) =>
      item === HEAD ? (
        <LapTableHead columns={columns} track={track} onTurn={(by) => setPage(page + by)} />
      ) : (
        <LapRow lap={item} {...{ columns, figures, gaps, track, onOpen }} />
      ),
  };
};
