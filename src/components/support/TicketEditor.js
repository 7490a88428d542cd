import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDraftFiles } from "../../hooks/support/useTicketExtras.js";
import { useTicketForm } from "../../hooks/support/useTicketForms.js";
import {
  Banner,
  Button,
  Confirmed,
  FormField,
  IconButton,
  Screen,
  Section,
} from "../common/index.js";
import { AttachmentChoices } from "./AttachmentChoices.js";
import { DiagnosticsChoice } from "./DiagnosticsChoice.js";
import { SuggestedPages } from "./SuggestedPages.js";
import { TopicPicker } from "./TopicPicker.js";

export const TicketEditor = ({ draft }) => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  const { form, save, saveError, submit, discard } = useTicketForm(draft);
  const attachments = useDraftFiles(draft.id, save);
  const { control } = form;

  const send = form.handleSubmit((values) =>
    submit.mutate(values, {
      onSuccess: (ticketId) => navigation.replace("TicketDetail", { ticketId }),
    }),
  );
  const isBusy = [submit, attachments.attachLog, attachments.attachPicture].some(
    ({ isPending }) => isPending,
  );

  return (
    <Screen
      title={t("form.title")}
      subtitle={t("form.subtitle")}
      actions={
        <Confirmed
          mutation={discard}
          title={t("form.discardQuestion")}
          confirmLabel={t("form.discard")}
          cancelLabel={t("form.keep")}
          onDone={() => navigation.goBack()}
        >
          {(ask) => <IconButton icon="trash-can-outline" label={t("form.discard")} onPress={ask} />}
        </Confirmed>
      }
      footer={<Button label={t("form.send")} icon="send" busy={isBusy} onPress={send} />}
    >
      {saveError && <Banner tone="danger" title={t("form.notSaved")} message={saveError.message} />}
      <TopicPicker control={control} />
      <FormField
        control={control}
        name="subject"
        label={t("form.subject")}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormField
        control={control}
        name="body"
        label={t("form.body")}
        placeholder={t("form.bodyPlaceholder")}
        multiline
      />
      <FormField
        control={control}
        name="email"
        label={t("form.email")}
        hint={t("form.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SuggestedPages control={control} />
      <Section title={t("form.extras")}>
        <DiagnosticsChoice control={control} />
        <AttachmentChoices {...attachments} />
      </Section>
    </Screen>
  );
};
