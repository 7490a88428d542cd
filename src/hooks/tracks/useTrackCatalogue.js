import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSetting } from "../../contexts/useSetting.js";
import { blockedError } from "../../services/cloud/apiError.js";
import {
  api,
  cloudReady,
  network,
  serverUrl,
  sessionRunning,
} from "../../services/cloud/cloudService.js";
import { db } from "../../services/logbook/database.js";
import { showError, showNotice } from "../../services/noticeService.js";
import { refreshCatalogue } from "../../services/tracks/catalogueCache.js";

const FRESH_MS = 6 * 3_600_000;

const fetchTracks = async (query) => {
  // Storing a page holds up the thread that times the laps.
  if (sessionRunning.get()) throw blockedError("sessionRunning");
  return api.request("GET", `/tracks?${new URLSearchParams(query)}`);
};

const refresh = async () => {
  await cloudReady();
  return refreshCatalogue(db, { serverUrl: serverUrl.get(), fetchTracks });
};

/** Keeps the phone's copy of the catalogue current, and tries again when the network is back. */
export const useTrackCatalogue = () => {
  const { t } = useTranslation("tracks");
  const [address] = useSetting(serverUrl);
  const [{ online }] = useSetting(network);
  const [isDriving] = useSetting(sessionRunning);
  const { isError, isFetching, error, refetch } = useQuery({
    queryKey: ["trackCatalogue", address, online],
    queryFn: refresh,
    enabled: !isDriving,
    staleTime: FRESH_MS,
  });

  const refreshAndReport = async () => {
    const { data: count, error: failure } = await refetch();
    if (failure) showError(failure);
    else showNotice(t(count ? "catalogue.updated" : "catalogue.current", { count }), "success");
  };
  return { isError, isFetching, error, refetch, refresh: refreshAndReport };
};
