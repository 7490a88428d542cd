import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import { serverUrl } from "../../services/cloud/cloudService.js";
import { showError, showNotice } from "../../services/noticeService.js";
import { sessionRunning } from "../../services/runningSession.js";
import { catalogueQuery } from "../../services/tracks/trackService.js";

/** How the last refresh of the catalogue went, and the way to ask for another. */
export const useTrackCatalogue = () => {
  const { t } = useTranslation("tracks");
  const [address] = useSetting(serverUrl);
  const isDriving = useObserved(sessionRunning);
  const { isError, isFetching, error, refetch } = useQuery({
    ...catalogueQuery(address),
    enabled: !isDriving,
  });

  const refreshAndReport = async () => {
    const { data: count, error: failure } = await refetch();
    if (failure) showError(failure);
    else showNotice(t(count ? "catalogue.updated" : "catalogue.current", { count }), "success");
  };
  return { isError, isFetching, error, refetch, refresh: refreshAndReport };
};
