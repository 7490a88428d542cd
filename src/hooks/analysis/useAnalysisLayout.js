import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { availableChannels } from "../../../core/analysis/graphs.js";
import { useSetting } from "../../contexts/useSetting.js";
import {
  DEFAULT_LAYOUT,
  deleteLayout,
  layoutNamed,
  layoutNameSchema,
  listLayouts,
  PANES,
  saveLayout,
} from "../../services/logbook/analysisLayouts.js";
import { showNotice } from "../../services/noticeService.js";
import { defineSetting } from "../../services/settingsService.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

export { availableChannels, PANES };
const layoutSetting = defineSetting("analysisLayout", DEFAULT_LAYOUT);

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** The layout on screen, `{axis, panes, channelIds}`, which is kept between visits. */
export const useAnalysisLayout = () => {
  const [layout, setLayout] = useSetting(layoutSetting);
  return {
    layout,
    apply: ({ axis, panes, channelIds }) => setLayout({ axis, panes, channelIds }),
    setAxis: (axis) => setLayout({ ...layout, axis }),
    togglePane: (pane) => setLayout({ ...layout, panes: toggled(layout.panes, pane) }),
    toggleChannel: (id) => setLayout({ ...layout, channelIds: toggled(layout.channelIds, id) }),
  };
};

/** Saving under a name in use waits, as `replacing`, for `replace` or `keep`. */
export const useSavedLayouts = (layout) => {
  const { t } = useTranslation("analysis");
  const saved = useLogbookQuery(["analysisLayouts"], "analysisLayouts", listLayouts);
  const [replacing, setReplacing] = useState(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(layoutNameSchema),
    defaultValues: { name: "" },
  });
  const { mutate } = useLogbookMutation(saveLayout, {
    onSettled: () => setReplacing(null),
    onSuccess: () => {
      reset();
      showNotice(t("layout.savedNotice"), "success");
    },
  });
  return {
    saved,
    control,
    save: handleSubmit(({ name }) => {
      const namesake = layoutNamed(name, saved.data ?? []);
      return namesake ? setReplacing(namesake) : mutate({ ...layout, name });
    }),
    replacing,
    replace: () => mutate({ ...replacing, ...layout }),
    keep: () => setReplacing(null),
    remove: useLogbookMutation(deleteLayout).mutate,
  };
};
