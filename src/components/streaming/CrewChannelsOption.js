import { useTranslation } from "react-i18next";
import { LIVE_LIMITS } from "../../../core/api/liveStream.js";
import { TIMER_FIELDS } from "../../../core/cockpit/fields.js";
import { useCrewChannels } from "../../hooks/streaming/useStreamingSetup.js";
import { FieldsOption } from "../recording/FieldsOption.js";

export const CrewChannelsOption = () => {
  const { t } = useTranslation("streaming");
  const [channels, setChannels] = useCrewChannels();
  return (
    <FieldsOption
      title={t("setup.channels")}
      about={t("setup.channelsAbout", { most: LIVE_LIMITS.channels })}
      most={LIVE_LIMITS.channels}
      leftOut={TIMER_FIELDS}
      value={channels}
      onChange={setChannels}
    />
  );
};
