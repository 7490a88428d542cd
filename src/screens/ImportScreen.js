import { useTranslation } from "react-i18next";
import { Button, EmptyState, ProgressBar, Screen, Section } from "../components/common/index.js";
import { ImportChoices } from "../components/logs/ImportChoices.js";
import { ImportRow } from "../components/logs/ImportRow.js";
import { useImportBatch } from "../hooks/logs/useImportBatch.js";

const OUTCOMES = ["imported", "duplicate", "failed", "cancelled"];

export const ImportScreen = ({ navigation }) => {
  const { t } = useTranslation("logs");
  const { phase, items, progress, control, start, cancel, open } = useImportBatch();
  const having = (status) => items.filter((item) => item.status === status);
  const tally = OUTCOMES.filter((status) => having(status).length > 0)
    .map((status) => t(`import.tally.${status}`, { count: having(status).length }))
    .join(" · ");
  const action = {
    picked: {
      icon: "file-import",
      label: t("import.start", { count: items.length }),
      onPress: start,
    },
    running: { variant: "secondary", label: t("cancel"), onPress: cancel },
  }[phase] ?? { label: t("done"), onPress: () => navigation.goBack() };

  return (
    <Screen
      title={t("import.title")}
      subtitle={tally}
      footer={<Button {...action} />}
      list={{
        // In a long list, the files that need attention would be out of sight.
        data: phase === "done" ? [...new Set([...having("failed"), ...items])] : items,
        renderItem: ({ item }) => <ImportRow item={item} onOpen={open} />,
        ListEmptyComponent: <EmptyState title={t("import.empty")} />,
      }}
    >
      {phase === "picked" && <ImportChoices control={control} />}
      {phase === "picked" && <Section title={t("import.files")} />}
      {phase === "running" && <ProgressBar value={progress} label={t("import.running")} />}
    </Screen>
  );
};
