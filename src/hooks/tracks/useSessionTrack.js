import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useObserved } from "../../contexts/useObserved.js";
import { showNotice } from "../../services/noticeService.js";
import { moveSession, placeOfSession } from "../../services/tracks/sessionTracks.js";
import { detailsFormSchema } from "../../services/tracks/trackForm.js";
import { acceptTrackOffer, findTrackOffer } from "../../services/tracks/trackOffers.js";
import { sessionBeingFiled } from "../../services/tracks/trackService.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

/** What can be done about the track of a saved session. */
export const useSessionTrack = (session) => {
  const { t } = useTranslation("tracks");
  const { id, trackId, lapCount, track } = session;
  const isFiling = useObserved(sessionBeingFiled) === id;
  const move = useLogbookMutation((db, target) => moveSession(db, id, target), {
    onSuccess: ({ track: { name }, lapCount: count }) =>
      showNotice(t("move.done", { name, count }), count > 0 ? "success" : "danger"),
  });
  const isBusy = isFiling || move.isPending;
  const offer = useLogbookQuery(
    ["tracks"],
    ["trackOffer", id, trackId, lapCount, track?.startLine],
    (db) => findTrackOffer(db, session),
    { enabled: !isBusy },
  );
  const place = useLogbookQuery([], ["sessionPlace", id], (db) => placeOfSession(db, id));
  return { isBusy, offer: isBusy ? null : offer.data, place: place.data, moveTo: move.mutate };
};

export const useAcceptTrackOffer = (session, offer) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsFormSchema.pick({ name: true })),
    defaultValues: { name: "" },
  });
  const { mutate, isPending } = useLogbookMutation((db, details) =>
    acceptTrackOffer(db, session, { ...offer, track: { ...offer.track, ...details } }),
  );
  const asksName = offer.kind === "name";
  const accept = asksName ? handleSubmit((details) => mutate(details)) : () => mutate();
  return { control, asksName, accept, isSaving: isPending };
};
