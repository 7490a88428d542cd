import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../services/noticeService.js";
import { acceptTrackOffer, findTrackOffer } from "../../services/tracks/sessionTracks.js";
import { detailsFormSchema } from "../../services/tracks/trackForm.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

export const useTrackOffer = (session) =>
  useLogbookQuery(
    ["tracks", "sessions"],
    ["trackOffer", session.id, session.trackId, session.lapCount],
    (db) => findTrackOffer(db, session),
  ).data;

export const useAcceptTrackOffer = (session, { known, ...offer }) => {
  const { t } = useTranslation("tracks");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsFormSchema.pick({ name: true })),
    defaultValues: { name: session.options?.trackLearned ? "" : (offer.driven.name ?? "") },
  });
  const { mutate, isPending } = useLogbookMutation(
    (db, choice) => acceptTrackOffer(db, session.id, { ...offer, ...choice }),
    { onSuccess: ({ name }) => showNotice(t("offer.saved", { name }), "success") },
  );
  return {
    control,
    isSaving: isPending,
    saveAsKnown: () => mutate({ known }),
    saveAsNew: handleSubmit(({ name }) => mutate({ name })),
  };
};
