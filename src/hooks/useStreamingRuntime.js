import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { followSessions } from "../services/cloud/live/streamingService.js";
import { showNotice } from "../services/noticeService.js";

export const useStreamingRuntime = () => {
  const { i18n } = useTranslation();
  useEffect(
    () => followSessions((refusal) => showNotice(i18n.t(`streaming:ended.${refusal}`), "danger")),
    [i18n],
  );
};
