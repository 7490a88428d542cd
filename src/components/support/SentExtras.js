import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTransferIds } from "../../hooks/cloud/useTransfers.js";
import { TransferRow } from "../cloud/TransferRow.js";
import { AppText, Button, Card, ListRow, Row } from "../common/index.js";
import { DiagnosticsModal } from "./DiagnosticsModal.js";
import { FileRow } from "./FileRow.js";
import { StandingBadge } from "./StandingBadge.js";

const SentFile = ({ file, onResend }) => {
  const { t } = useTranslation("support");
  const { standing, problem } = file;
  return (
    <FileRow file={file}>
      <View style={styles.standing}>
        <Row>
          <StandingBadge standing={standing === "waiting" ? "following" : standing} />
        </Row>
        {problem && <AppText variant="secondary">{t(`files.problem.${problem}`)}</AppText>}
        {problem && onResend && (
          <Button variant="secondary" label={t("ticket.resend")} onPress={onResend} />
        )}
      </View>
    </FileRow>
  );
};

/** The diagnostics and files that go with a ticket. */
export const SentExtras = ({ ticket: { diagnostics, files, state }, onResend }) => {
  const { t } = useTranslation("support");
  const [isReading, setReading] = useState(false);
  const transferIds = useTransferIds(({ kind }) => kind === "attachment");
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
        transferIds.includes(file.ref) ? (
          <Card key={file.kind} size="row">
            <TransferRow transferId={file.ref} />
          </Card>
        ) : (
          <SentFile key={file.kind} file={file} onResend={resendFile} />
        ),
      )}
      <DiagnosticsModal text={isReading ? diagnostics : null} onClose={() => setReading(false)} />
    </>
  );
};

const styles = StyleSheet.create({ standing: { gap: 8, marginTop: 4 } });
