import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, QueryView, Screen } from "../components/common/index.js";
import { ReportThisButton } from "../components/support/ReportThisButton.js";
import { ExportChoices } from "../components/video/ExportChoices.js";
import { ExportHistory } from "../components/video/ExportHistory.js";
import { ExportProgress } from "../components/video/ExportProgress.js";
import { ExportStart } from "../components/video/ExportStart.js";
import { useExport } from "../hooks/video/useExport.js";
import { useExportDraft } from "../hooks/video/useExportDraft.js";
import { useSessionVideo } from "../hooks/video/useSessionVideo.js";

export const ExportVideoScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const { t } = useTranslation("video");
  const query = useSessionVideo(sessionId);
  const draft = useExportDraft(query.data);
  const { progress, problem, isStarting, start, cancel } = useExport(query.data?.session);

  const footer = progress ? (
    <ExportProgress progress={progress} onCancel={cancel} />
  ) : (
    draft && (
      <ExportStart
        plan={draft.plan}
        busy={isStarting}
        onStart={(options) => start({ ...draft, ...options })}
      />
    )
  );

  return (
    <Screen title={t("export.title")} footer={footer}>
      {problem && (
        <Banner tone="danger" message={problem}>
          <ReportThisButton topic="video" context={t("video:errors.report", { problem })} />
        </Banner>
      )}
      <QueryView query={query}>
        {({ session }) =>
          draft ? (
            <ExportChoices draft={draft} track={session.track} />
          ) : (
            <EmptyState
              icon="movie-open-outline"
              title={t("export.nothing")}
              message={t("export.nothingHint")}
            >
              <Button
                label={t("export.openVideo")}
                onPress={() => navigation.popTo("SessionVideo", { sessionId })}
              />
            </EmptyState>
          )
        }
      </QueryView>
      <ExportHistory sessionId={sessionId} />
    </Screen>
  );
};
