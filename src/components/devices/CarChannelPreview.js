import { useTranslation } from "react-i18next";
import { hexByte } from "../../../core/devices/protocols/bytes.js";
import { loggedNameOf } from "../../../core/model/carSetup.js";
import { describeChannel } from "../../../core/model/channels.js";
import { formatNumber } from "../../../core/utils/format.js";
import { AppText, ListRow } from "../common/index.js";

const noteFor = (device, { source, canId, request }, reading) => {
  if (device.status === "disconnected") return "disconnected";
  return reading?.problem ?? ((source === "can" ? canId : request) ? "waiting" : "incomplete");
};

/** What the car gives for a channel as it is typed. */
export const CarChannelPreview = ({ device, draft, reading }) => {
  const { t } = useTranslation("car");
  const hasValue = typeof reading?.value === "number";
  const name = draft.name.trim() && describeChannel(loggedNameOf(draft)).label;
  return (
    <ListRow
      testID="preview"
      title={hasValue ? `${formatNumber(reading.value, 2)} ${draft.unit}` : t("preview.title")}
      subtitle={hasValue && name && t("preview.loggedAs", { name })}
    >
      {reading?.bytes?.length !== 0 && (
        <AppText variant="secondary" numberOfLines={3}>
          {reading?.bytes
            ? t("preview.bytes", { bytes: reading.bytes.map(hexByte).join(" ") })
            : t(`preview.${noteFor(device, draft, reading)}`)}
        </AppText>
      )}
    </ListRow>
  );
};
