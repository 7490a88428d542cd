import { useEffect } from "react";
import { showLatestNotice } from "../../services/noticeService.js";

/** When the calling host goes, the notice that it was showing moves to the host beneath. */
export const useNoticeHandover = () => useEffect(() => showLatestNotice, []);
