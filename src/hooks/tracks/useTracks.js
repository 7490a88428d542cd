import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { trackLocation } from "../../../core/model/track.js";
import { MAX_QUERY_LENGTH } from "../../../core/tracks/trackRows.js";
import { distanceM } from "../../../core/utils/geo.js";
import { currentPosition } from "../../services/devices/phone/phoneLocation.js";
import { getTrack, listTracks } from "../../services/logbook/tracks.js";
import { catalogueReady } from "../../services/tracks/trackService.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const PAGE_SIZE = 40;
const POSITION_FRESH_MS = 30_000;

/** Reads tracks, once the bundled catalogue is among them. */
export const useTracksQuery = (key, read, options) =>
  useLogbookQuery(["tracks"], key, (db) => catalogueReady().then(() => read(db)), options);

export const useTrack = (id) => useTracksQuery(["track", id], (db) => id && getTrack(db, id));

/** Where the phone is, read once `enabled`, and again when the `permission` changes. */
export const usePhonePosition = (enabled, permission) =>
  useQuery({
    queryKey: ["phonePosition", permission],
    queryFn: async () => {
      const { lat, lon } = await currentPosition();
      return { lat, lon };
    },
    enabled,
    staleTime: POSITION_FRESH_MS,
    gcTime: POSITION_FRESH_MS,
  });

/** A search box and its list of `{track, awayM}`, which grows as it is scrolled. */
export const useTrackSearch = ({ near, ownOnly }) => {
  const [query, setQuery] = useState("");
  const search = JSON.stringify([query, near, ownOnly]);
  const [grown, setGrown] = useState(null);
  const limit = grown?.search === search ? grown.limit : PAGE_SIZE;

  const results = useTracksQuery(
    ["trackSearch", search, limit],
    async (db) =>
      (await listTracks(db, { query, near, ownOnly, limit })).map((track) => ({
        track,
        awayM: near && distanceM(near, trackLocation(track)),
      })),
    { placeholderData: keepPreviousData, gcTime: 0, structuralSharing: false },
  );
  const loadMore = () => {
    if (results.data?.length === limit) setGrown({ search, limit: limit + PAGE_SIZE });
  };
  return {
    query,
    field: { value: query, onChangeText: setQuery, maxLength: MAX_QUERY_LENGTH },
    results,
    loadMore,
  };
};
