import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { recordedNamesOf } from "../../core/analysis/comparison.js";
import { lapWording, trackNameOf } from "../components/analysis/labels.js";
import { LapChips } from "../components/analysis/LapChips.js";
import { LapPanes } from "../components/analysis/LapPanes.js";
import { LapPickerModal } from "../components/analysis/LapPickerModal.js";
import { LayoutModal } from "../components/analysis/LayoutModal.js";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
} from "../components/common/index.js";
import { useAnalysisLayout } from "../hooks/analysis/useAnalysisLayout.js";
import { useComparison } from "../hooks/analysis/useComparison.js";
import { useMathChannels } from "../hooks/analysis/useMathChannels.js";
import { useLogImport } from "../hooks/home/useLogImport.js";

const NONE = [];

export const AnalysisScreen = ({ navigation, route }) => {
  const { t } = useTranslation("analysis");
  const { chosen, query } = useComparison(route.params ?? {});
  const { layout } = useAnalysisLayout();
  const mathChannels = useMathChannels().data ?? NONE;
  const [sheet, setSheet] = useState(null);
  const { pickAndImport, isImporting } = useLogImport({
    onImported: (sessionId) => navigation.setParams({ sessionId, lapIds: undefined }),
  });
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const traces = query.data?.traces ?? NONE;

  const choose = (lapIds) => {
    setSheet(null);
    navigation.setParams({ lapIds });
  };
  const makeReference = (lapId) =>
    choose([...new Set([lapId, ...chosen.map(({ lap }) => lap.id)])]);
  const openMaths = () =>
    navigation.navigate("MathChannels", { channelNames: recordedNamesOf(traces) });
  const chips = traces.length > 0 && (
    <LapChips traces={traces} isInHeader={isLandscape} onMakeReference={makeReference} />
  );

  const renderComparison = (comparison) => (
    <>
      {comparison.leftOut.map(({ lap, session, reason }) => (
        <Banner
          key={lap.id}
          tone="warning"
          message={t("laps.leftOut", {
            lap: t("lap", lapWording({ lap, session })),
            track: trackNameOf(session, t),
            reason,
          })}
        />
      ))}
      {traces.length > 0 ? (
        <>
          {!isLandscape && chips}
          <LapPanes {...{ comparison, layout, mathChannels, isLandscape }} />
        </>
      ) : (
        <EmptyState icon="chart-line" title={t("empty.title")} message={t("empty.message")}>
          <Button label={t("empty.import")} busy={isImporting} onPress={pickAndImport} />
        </EmptyState>
      )}
    </>
  );

  const actions = (
    <>
      {isLandscape && chips}
      <IconButton icon="playlist-check" label={t("laps.choose")} onPress={() => setSheet("laps")} />
      <IconButton icon="tune" label={t("layout.title")} onPress={() => setSheet("layout")} />
      <IconButton icon="function-variant" label={t("maths.title")} onPress={openMaths} />
    </>
  );
  return (
    <Screen title={t("title")} actions={actions} scroll={traces.length === 0}>
      <QueryView query={query}>{renderComparison}</QueryView>
      {sheet === "laps" && <LapPickerModal chosen={chosen} onDone={choose} />}
      {sheet === "layout" && (
        <LayoutModal traces={traces} mathChannels={mathChannels} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};
