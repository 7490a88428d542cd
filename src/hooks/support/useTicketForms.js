import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { replyFormSchema, ticketFormSchema } from "../../../core/api/ticketSchema.js";
import { showError } from "../../services/noticeService.js";
import { drafts, outbox } from "../../services/support/supportService.js";
import { updateTicket } from "../../services/support/ticketStore.js";
import { newId } from "../../utils/ids.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

const useSaveAsTyped = ({ subscribe }, save) =>
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [subscribe, save],
  );

/**
 * Gives `open(params)`, which goes back to the form if it is open already, since two copies would
 * write over one another. With `fresh`, the form starts a new draft.
 */
export const useOpenTicketForm = () => {
  const navigation = useNavigation();
  return ({ fresh, ...params } = {}) =>
    navigation.navigate("TicketForm", fresh ? { draftId: newId() } : params, { pop: true });
};

/** The draft that the form starts from, read once for each opening. */
export const useOpenedDraft = (params) => {
  const [opening] = useState(newId);
  return useLogbookQuery([], ["draft", opening, params], () => drafts.open(params), {
    gcTime: 0,
    staleTime: Infinity,
  });
};

export const useTicketForm = ({ id, ...defaultValues }) => {
  const form = useForm({ defaultValues, resolver: zodResolver(ticketFormSchema.loose()) });
  const saving = useMutation({
    mutationFn: (values) => drafts.save(id, values),
    meta: { showsOwnError: true },
  });
  useSaveAsTyped(form, saving.mutate);
  useEffect(() => () => void drafts.discardIfBlank(id).catch(showError), [id]);

  return {
    form,
    saveError: saving.error,
    /** A file belongs to a stored draft, so attaching begins with this. */
    save: () => drafts.save(id, form.getValues()),
    submit: useMutation({ mutationFn: (values) => outbox.submit(id, values) }),
    discard: useMutation({ mutationFn: () => drafts.discard(id) }),
  };
};

export const useReplyForm = ({ id, replyDraft }) => {
  const form = useForm({
    defaultValues: { id: newId(), body: replyDraft },
    resolver: zodResolver(replyFormSchema.loose()),
  });
  const saving = useLogbookMutation((db, { body }) => updateTicket(db, id, { replyDraft: body }));
  useSaveAsTyped(form, saving.mutate);
  const reply = useMutation({
    mutationFn: (values) => outbox.reply(id, values),
    onSuccess: () => form.reset({ id: newId(), body: "" }),
  });
  return {
    control: form.control,
    isSending: reply.isPending,
    send: form.handleSubmit((values) => reply.mutate(values)),
  };
};
