import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { CAP_CHOICES_MB, MB, RULES, TRAFFIC_KINDS } from "../../constants/dataUse.js";
import { useDataPolicy } from "../../hooks/cloud/useDataUse.js";
import { IconButton, ListRow, OptionRow, Section, SheetModal } from "../common/index.js";

const ICONS = {
  api: "account-sync",
  ticket: "lifebuoy",
  live: "access-point",
  log: "chart-line",
  attachment: "paperclip",
  video: "video",
  export: "movie-open",
};

const PickRow = ({ icon, title, options, value, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const pick = (picked) => {
    onChange(picked);
    setOpen(false);
  };
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setOpen(true)} />
      <SheetModal visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            selected={option.value === value}
            onPress={() => pick(option.value)}
          />
        ))}
      </SheetModal>
    </>
  );
};

export const PolicyRules = () => {
  const { t } = useTranslation("cloud");
  const { policy, change, setRule } = useDataPolicy();
  return (
    <Section title={t("policy.title")}>
      <PickRow
        icon="gauge"
        title={t("policy.cap")}
        options={CAP_CHOICES_MB.map((size) => ({
          value: size * MB,
          label: formatBytes(size * MB),
        }))}
        value={policy.monthlyCapBytes}
        onChange={(monthlyCapBytes) => change({ monthlyCapBytes })}
      />
      {TRAFFIC_KINDS.map((kind) => (
        <PickRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`kinds.${kind}`)}
          options={RULES.map((value) => ({ value, label: t(`policy.rules.${value}`) }))}
          value={policy.rules[kind]}
          onChange={(rule) => setRule(kind, rule)}
        />
      ))}
    </Section>
  );
};

const WIFI = "wifi:";

export const MarkedNetworks = () => {
  const { t } = useTranslation("cloud");
  const { policy, markNetwork } = useDataPolicy();
  const named = Object.entries(policy.networks).filter(([id]) => id.startsWith(WIFI));
  if (named.length === 0) return null;
  return (
    <Section title={t("network.marked")}>
      {named.map(([id, cost]) => (
        <ListRow
          key={id}
          icon="wifi"
          title={id.slice(WIFI.length)}
          subtitle={t(`network.${cost}`)}
          right={
            <IconButton icon="close" label={t("network.forget")} onPress={() => markNetwork(id)} />
          }
        />
      ))}
    </Section>
  );
};
