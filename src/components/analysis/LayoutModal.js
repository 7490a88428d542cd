import { useTranslation } from "react-i18next";
import {
  availableChannels,
  PANES,
  useAnalysisLayout,
} from "../../hooks/analysis/useAnalysisLayout.js";
import { ChoiceRow, Row, Section, SheetModal } from "../common/index.js";
import { Chip } from "./Chip.js";
import { SavedLayouts } from "./SavedLayouts.js";

export const LayoutModal = ({ traces, mathChannels, onClose }) => {
  const { t } = useTranslation("analysis");
  const { layout, apply, setAxis, togglePane, toggleChannel } = useAnalysisLayout();
  const axes = ["distance", "time"].map((value) => ({ value, label: t(`axis.${value}`) }));
  const applyAndClose = (saved) => {
    apply(saved);
    onClose();
  };
  return (
    <SheetModal visible title={t("layout.title")} onClose={onClose}>
      <ChoiceRow label={t("axis.label")} options={axes} value={layout.axis} onChange={setAxis} />
      <Section title={t("layout.panes")}>
        <Row wrap>
          {PANES.map((pane) => (
            <Chip
              key={pane}
              label={t(`panes.${pane}`)}
              selected={layout.panes.includes(pane)}
              onPress={() => togglePane(pane)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t("layout.channels")}>
        <Row wrap>
          {availableChannels(traces, mathChannels, layout.channelIds).map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              selected={layout.channelIds.includes(id)}
              onPress={() => toggleChannel(id)}
            />
          ))}
        </Row>
      </Section>
      <SavedLayouts layout={layout} onApply={applyAndClose} />
    </SheetModal>
  );
};
