import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryView, Screen } from "../components/common/index.js";
import { CornerLapChoice } from "../components/corner/CornerLapChoice.js";
import { CornerTable } from "../components/corner/CornerTable.js";
import { CornerTraces } from "../components/corner/CornerTraces.js";
import { CornerVerdict } from "../components/corner/CornerVerdict.js";
import { useCorner } from "../hooks/analysis/useCorner.js";

const STEPS = { previous: "chevron-left", next: "chevron-right" };

export const CornerScreen = ({ route, navigation }) => {
  const { t } = useTranslation("analysis");
  const query = useCorner(route.params);
  const view = query.data;
  if (!view) {
    return (
      <Screen>
        <QueryView query={query}>
          {() => <EmptyState title={t("corner.goneTitle")} message={t("corner.goneMessage")} />}
        </QueryView>
      </Screen>
    );
  }

  const { name, closeUp, fault } = view;
  const actions = Object.entries(STEPS).map(([step, icon]) => (
    <IconButton
      key={step}
      repeats
      icon={icon}
      label={t(`corner.${step}`)}
      onPress={() => {
        const index = view.order.indexOf(route.params.corner) + (step === "next" ? 1 : -1);
        navigation.setParams({ corner: view.order.at(index % view.order.length) });
      }}
    />
  ));
  return (
    <Screen title={name} actions={actions}>
      {closeUp && <CornerVerdict closeUp={closeUp} />}
      <CornerLapChoice view={view} onChoose={navigation.setParams} />
      {closeUp ? (
        <>
          <CornerTraces key={view.corner} closeUp={closeUp} name={name} />
          <CornerTable closeUp={closeUp} />
        </>
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={t(fault ? "corner.faultTitle" : "corner.aloneTitle")}
          message={t(fault ? "corner.faultMessage" : "corner.aloneMessage", { reason: fault })}
        />
      )}
    </Screen>
  );
};
