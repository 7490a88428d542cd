import { useTranslation } from "react-i18next";
import { formatBytes } from "../../core/utils/format.js";
import { BackupStatus } from "../components/cloud/BackupStatus.js";
import { ConflictChoice } from "../components/cloud/ConflictChoice.js";
import { RestoreCard } from "../components/cloud/RestoreCard.js";
import { SignInPrompt } from "../components/cloud/SignInPrompt.js";
import {
  Banner,
  Button,
  ListRow,
  QueryView,
  Screen,
  Section,
  SwitchRow,
} from "../components/common/index.js";
import { useSignedInUser } from "../hooks/cloud/useAccount.js";
import { useBackupActions, useBackupReport } from "../hooks/cloud/useBackup.js";

const Backup = ({ report, check, onOpenStorage }) => {
  const { t } = useTranslation("cloud");
  const { setBackup } = useBackupActions();
  const { plan, conflicts, heldSessionCount, heldBytes } = report;
  return (
    <>
      {check.isError && (
        <Banner tone="warning" message={t("lastKnown", { problem: check.error.message })}>
          <Button
            label={t("common:retry")}
            busy={check.isFetching}
            onPress={() => check.refetch()}
          />
        </Banner>
      )}
      {plan.wasErased && <Banner message={t("backup.wasErased")} />}
      <SwitchRow
        icon="cloud-sync"
        title={t("backup.switch")}
        subtitle={t("backup.why")}
        value={Boolean(plan.isOn)}
        onChange={(isOn) => setBackup({ isOn })}
      />
      {plan.isOn && (
        <>
          <SwitchRow
            icon="movie-open"
            title={t("backup.video")}
            subtitle={t("backup.videoWhy")}
            value={Boolean(plan.withVideo)}
            onChange={(withVideo) => setBackup({ withVideo })}
          />
          <BackupStatus report={report} />
        </>
      )}
      {conflicts.map((item) => (
        <ConflictChoice key={`${item.kind} ${item.key}`} item={item} />
      ))}
      <Section title={t("restore.heading")}>
        <QueryView query={report.held.length > 0 || check.isError ? { data: true } : check}>
          {() => <RestoreCard report={report} />}
        </QueryView>
      </Section>
      <ListRow
        icon="database"
        title={t("storage.title")}
        subtitle={t("storage.summary", { count: heldSessionCount, size: formatBytes(heldBytes) })}
        onPress={onOpenStorage}
      />
    </>
  );
};

export const BackupScreen = ({ navigation }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const { report, check } = useBackupReport();
  const openStorage = () => navigation.navigate("CloudStorage");
  return (
    <Screen title={t("backup.title")}>
      {user ? (
        <QueryView query={{ data: report ?? undefined }}>
          {() => <Backup report={report} check={check} onOpenStorage={openStorage} />}
        </QueryView>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
};
