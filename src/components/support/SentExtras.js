import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { AppText, Badge, Button, ListRow, ProgressBar } from "../common/index.js";
import { DiagnosticsModal } from "./DiagnosticsModal.js";
import { FileRow } from "./FileRow.js";

const TONES = { waiting: "warning", sent: "success", failed: "danger" };

const SentFile = ({ file, onSendNow }) => {
  const { t } = useTranslation("support");
  const { kind, state, size, sentBytes, problem } = file;
  return (
    <FileRow
      file={file}
      right={!problem && <Badge label={t(`files.state.${state}`)} tone={TONES[state]} />}
    >
      {state === "waiting" && sentBytes > 0 && (
        <ProgressBar value={sentBytes / size} label={t(`files.name.${kind}`)} />
      )}
      {problem ? (
        <>
          <AppText variant="secondary" tone={TONES[state]}>
            {problem}
          </AppText>
          <Button
            variant="secondary"
            label={t("files.sendNow", { size: formatBytes(size - sentBytes) })}
            onPress={() => onSendNow(file)}
          />
        </>
      ) : null}
    </FileRow>
  );
};

/** The diagnostics and files that go with a ticket. */
export const SentExtras = ({ ticket: { diagnostics, files }, onSendNow }) => {
  const { t } = useTranslation("support");
  const [isReading, setReading] = useState(false);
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
      {files.map((file) => (
        <SentFile key={file.kind} file={file} onSendNow={onSendNow} />
      ))}
      <DiagnosticsModal text={isReading ? diagnostics : null} onClose={() => setReading(false)} />
    </>
  );
};
