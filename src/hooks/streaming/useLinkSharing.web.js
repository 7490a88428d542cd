import { useMutation } from "@tanstack/react-query";
import { t } from "../../../core/text/i18n.js";
import { showNotice } from "../../services/noticeService.js";

// Most desktop browsers have no share sheet.
export const useLinkSharing = () => ({
  action: "copy",
  share: useMutation({
    mutationFn: (link) => navigator.clipboard.writeText(link),
    onSuccess: () => showNotice(t("streaming:link.copied"), "success"),
  }).mutate,
});
