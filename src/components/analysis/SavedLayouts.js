import { useTranslation } from "react-i18next";
import { useSavedLayouts } from "../../hooks/analysis/useAnalysisLayout.js";
import { Button, ConfirmModal, FormField, QueryView, Section } from "../common/index.js";
import { DeletableRow } from "./DeletableRow.js";

export const SavedLayouts = ({ layout, onApply }) => {
  const { t } = useTranslation("analysis");
  const { saved, control, save, replacing, replace, keep, remove } = useSavedLayouts(layout);
  return (
    <Section title={t("layout.saved")}>
      <QueryView query={saved}>
        {(layouts) =>
          layouts.map((item) => (
            <DeletableRow
              key={item.id}
              title={item.name}
              onPress={() => onApply(item)}
              onDelete={() => remove(item.id)}
            />
          ))
        }
      </QueryView>
      <FormField control={control} name="name" label={t("layout.name")} onSubmitEditing={save} />
      <Button label={t("layout.save")} variant="secondary" onPress={save} />
      <ConfirmModal
        destructive
        visible={Boolean(replacing)}
        title={t("layout.replaceTitle", { name: replacing?.name })}
        message={t("layout.replaceMessage")}
        confirmLabel={t("layout.replace")}
        onConfirm={replace}
        onCancel={keep}
      />
    </Section>
  );
};
