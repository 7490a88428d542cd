import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteCloudDataRow } from "../components/cloud/AccountRows.js";
import { BackupRow } from "../components/cloud/BackupRow.js";
import { DataUseRow } from "../components/cloud/DataUseRow.js";
import { DownloadedLogs } from "../components/cloud/DownloadedLogs.js";
import { LogList } from "../components/cloud/LogList.js";
import { SignInPrompt } from "../components/cloud/SignInPrompt.js";
import { TeamList } from "../components/cloud/TeamList.js";
import { TransferList } from "../components/cloud/TransferList.js";
import { ChoiceRow, IconButton, ListRow, Screen, Section } from "../components/common/index.js";
import { LiveNowRow } from "../components/pitWall/LiveNowRow.js";
import { useSignedInUser } from "../hooks/cloud/useAccount.js";
import { refreshCloudData, useOwnLogs, useTeamLogs } from "../hooks/cloud/useCloudData.js";

// A team log's download shows on the log's own card.
const hasNoCard = (job) => job.type !== "teamLog";

const Logs = () => {
  const { t } = useTranslation("cloud");
  const queries = { shared: useTeamLogs(), own: useOwnLogs() };
  const [picked, pick] = useState(null);
  const shown = picked ?? (queries.shared.data?.pages[0].length ? "shared" : "own");
  return (
    <Section title={t("logs.title")}>
      <ChoiceRow
        options={["own", "shared"].map((value) => ({ value, label: t(`logs.${value}`) }))}
        value={shown}
        onChange={pick}
      />
      <LogList query={queries[shown]} empty={t(`logs.empty.${shown}`, { returnObjects: true })} />
    </Section>
  );
};

export const CloudScreen = ({ navigation }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const openAccount = () => navigation.navigate("Account");

  return (
    <Screen
      title={t("title")}
      actions={
        user && <IconButton icon="refresh" label={t("refresh")} onPress={refreshCloudData} />
      }
    >
      {user ? (
        <ListRow
          icon="account"
          title={user.handle}
          subtitle={t("account.title")}
          onPress={openAccount}
        />
      ) : (
        <SignInPrompt />
      )}
      {user && <LiveNowRow always />}
      {user && <BackupRow onPress={() => navigation.navigate("Backup")} />}
      <DataUseRow onPress={() => navigation.navigate("DataUse")} />
      <TransferList matches={hasNoCard} />
      {user && (
        <>
          <TeamList onOpen={({ id }) => navigation.navigate("Team", { teamId: id })} />
          <Logs />
        </>
      )}
      <DownloadedLogs
        onOpen={(sessionId) => navigation.navigate("SessionSummary", { sessionId })}
      />
      {user && <DeleteCloudDataRow />}
    </Screen>
  );
};
