import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TransferRow } from "../cloud/TransferRow.js";
import { AppText, Button, ListRow, Row } from "../common/index.js";
import { DiagnosticsModal } from "./DiagnosticsModal.js";
import { FileRow } from "./FileRow.js";
import { StandingBadge } from "./StandingBadge.js";

const SentFile = ({ file, onResend }) => {
  const { t } = useTranslation("support");
  const { standing, problem } = file;
  return (
    <FileRow file={file}>
      <Row>
        <StandingBadge standing={standing} />
      </Row>
      {problem && <AppText variant="secondary">{t(`files.problem.${problem}`)}</AppText>}
      {problem && onResend && (
        <Button variant="secondary" label={t("ticket.resend")} onPress={onResend} />
      )}
    </FileRow>
  );
};

/** The diagnostics and files that go with a ticket. */
export const SentExtras = ({ ticket: { diagnostics, files, reference, state }, onResend }) => {
  const { t } = useTranslation("support");
  const [isReading, setReading] = useState(false);
  // A failed ticket has a Resend of its own, which covers its files.
  const resendFile = state === "failed" ? null : onResend;
  return (
    <>
      {diagnostics ? (
        <ListRow
          icon="stethoscope"
          title={t("diagnostics.sent")}
          subtitle={t("diagnostics.sentDetail")}
          onPress={() => setReading(true)}
        />
      ) : null}
      {files.map((file) =>
        file.standing === "waiting" && reference ? (
          <TransferRow key={file.kind} transferId={file.ref} />
        ) : (
          <SentFile key={file.kind} file={file} onResend={resendFile} />
        ),
      )}
      <DiagnosticsModal text={isReading ? diagnostics : null} onClose={() => setReading(false)} />
    </>
  );
};
