import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ConfirmModal,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
} from "../components/common/index.js";
import { DiscardModal, LeaveGuard } from "../components/tracks/LeaveGuard.js";
import { LineEditPanel } from "../components/tracks/LineEditPanel.js";
import { MapPage } from "../components/tracks/MapPage.js";
import {
  CornerNameModal,
  NewTrackForm,
  TrackDetailsModal,
} from "../components/tracks/TrackForm.js";
import { TrackInfoPanel } from "../components/tracks/TrackInfoPanel.js";
import { useTrackActions } from "../hooks/tracks/useTrackActions.js";
import { useTrackEditor } from "../hooks/tracks/useTrackEditor.js";
import { useTrack } from "../hooks/tracks/useTracks.js";

export const TrackDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation("tracks");
  const trackId = route.params?.trackId;
  const saved = useTrack(trackId);
  const draft = useTrackEditor(saved.data, route.params?.opensEditor);
  const actions = useTrackActions(saved.data);
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);
  const track = draft.track ?? saved.data;

  if (!track && !trackId) return <NewTrackForm onDone={draft.beginNew} />;
  if (!track) {
    return (
      <Screen>
        <QueryView query={saved}>
          {() => <EmptyState icon="map-marker-off" title={t("gone")} message={t("goneAdvice")} />}
        </QueryView>
      </Screen>
    );
  }

  const isEditing = draft.track !== null;
  const show = ({ id }) => {
    navigation.setParams({ trackId: id, opensEditor: false });
    draft.end();
  };
  // An unchanged copy would only cut a catalogue track off from updates.
  const save = () =>
    draft.isChanged ? actions.save.mutate(track, { onSuccess: show }) : draft.end();
  const closingAfter = (change) => (value) => {
    change(value);
    closeModal();
  };
  const cancel = () => {
    if (!trackId) navigation.goBack();
    else if (draft.isChanged) setModal("discard");
    else draft.end();
  };
  const remove = () =>
    actions.remove.mutate(undefined, {
      onSuccess: (catalogueVersion) => (catalogueVersion ? closeModal() : navigation.goBack()),
    });
  const removal = track.source === "user" ? "remove" : "restore";
  const editing = {
    selectedLine: draft.selected,
    onPress: draft.placeSelected,
    onLinePress: draft.select,
    onLineDrag: draft.moveLine,
  };

  return (
    <>
      <MapPage
        title={track.name}
        map={{ track, ...(isEditing && editing) }}
        actions={
          isEditing ? (
            <IconButton
              icon="rename"
              label={t("form.details")}
              onPress={() => setModal("details")}
            />
          ) : (
            track.isOwn && (
              <IconButton
                icon={removal === "remove" ? "trash-can-outline" : "restore"}
                tone="danger"
                label={t(`${removal}.action`)}
                onPress={() => setModal("remove")}
              />
            )
          )
        }
      >
        {isEditing ? (
          <LineEditPanel
            draft={draft}
            isSaving={actions.save.isPending}
            onName={() => setModal("corner")}
            onSave={save}
            onCancel={cancel}
          />
        ) : (
          <TrackInfoPanel
            track={track}
            actions={actions}
            onEdit={() => draft.begin(track)}
            onAdopt={() => actions.adopt.mutate(undefined, { onSuccess: show })}
            onDrive={() => navigation.navigate("SessionSetup", { trackId })}
          />
        )}
      </MapPage>
      {modal === "details" && (
        <TrackDetailsModal
          track={track}
          onClose={closeModal}
          onDone={closingAfter(draft.setDetails)}
        />
      )}
      {modal === "corner" && (
        <CornerNameModal
          line={draft.line}
          onClose={closeModal}
          onDone={closingAfter(draft.nameSelected)}
        />
      )}
      <ConfirmModal
        destructive
        visible={modal === "remove"}
        title={t(`${removal}.title`, { name: track.name })}
        message={t(`${removal}.message`)}
        confirmLabel={t(`${removal}.confirm`)}
        busy={actions.remove.isPending}
        onConfirm={remove}
        onCancel={closeModal}
      />
      <DiscardModal
        visible={modal === "discard"}
        onCancel={closeModal}
        onConfirm={() => {
          draft.end();
          closeModal();
        }}
      />
      <LeaveGuard isChanged={draft.isChanged} />
    </>
  );
};
