import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryView, Screen, Section } from "../components/common/index.js";
import { AddVideoButtons } from "../components/video/AddVideoButtons.js";
import { TakeEditor } from "../components/video/TakeEditor.js";
import { TakeList } from "../components/video/TakeList.js";
import { useSessionVideo } from "../hooks/video/useSessionVideo.js";

export const SessionVideoScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const { t } = useTranslation("video");
  const query = useSessionVideo(sessionId);
  const [takeId, setTakeId] = useState(null);
  const takes = query.data?.takes ?? [];
  const take = takes.find(({ id }) => id === takeId) ?? takes[0];
  // Moving a take can change the order, and the one on screen must stay.
  if (take && takeId === null) setTakeId(take.id);

  const exportButton = take && (
    <IconButton
      icon="movie-open-outline"
      label={t("export.title")}
      onPress={() => navigation.popTo("ExportVideo", { sessionId })}
    />
  );

  return (
    <Screen title={t("title")} actions={exportButton}>
      <QueryView query={query}>
        {({ session, laps }) => (
          <>
            {take ? (
              <>
                <TakeEditor key={take.id} sessionId={sessionId} take={take} laps={laps} />
                <Section title={t("clips.title")}>
                  <TakeList takes={takes} chosen={take} onChoose={setTakeId} />
                </Section>
              </>
            ) : (
              <EmptyState
                icon="video-outline"
                title={t("clips.empty")}
                message={t("clips.emptyHint")}
              />
            )}
            {session && <AddVideoButtons session={session} onAdded={setTakeId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
