import { useTranslation } from "react-i18next";
import { withStandardToggled } from "../../../core/model/carSetup.js";
import { describeChannel } from "../../../core/model/channels.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useCarSetupChange } from "../../hooks/devices/useCarChannels.js";
import { AppText, OptionRow, Section } from "../common/index.js";
import { formatChannel } from "./deviceLooks.js";

/** The standard OBD channels that the car supports, each ticked if it is polled. */
export const StandardCarChannels = ({ device: { id, info, values }, skipped }) => {
  const { t } = useTranslation("car");
  const units = useUnits();
  const saving = useCarSetupChange(id);
  return (
    <Section title={t("standard.title")}>
      <AppText variant="secondary">
        {t(info.supported ? "standard.hint" : "standard.unknown")}
      </AppText>
      {info.supported?.map((name) => (
        <OptionRow
          key={name}
          role="checkbox"
          title={describeChannel(name).label}
          subtitle={formatChannel(name, skipped.includes(name) ? undefined : values[name], units)}
          selected={!skipped.includes(name)}
          onPress={() => saving.mutate((setup) => withStandardToggled(setup, name))}
        />
      ))}
    </Section>
  );
};
