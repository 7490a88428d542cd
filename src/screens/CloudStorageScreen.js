import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes, formatDateTime } from "../../core/utils/format.js";
import { DeleteCloudDataRow } from "../components/cloud/AccountRows.js";
import { dotted, itemLabel, kindName } from "../components/cloud/itemLabel.js";
import { SignInPrompt } from "../components/cloud/SignInPrompt.js";
import { StoredRow } from "../components/cloud/StoredRow.js";
import { AppText, Banner, ChoiceRow, EmptyState, Screen } from "../components/common/index.js";
import { useSignedInUser } from "../hooks/cloud/useAccount.js";
import { useBackupReport } from "../hooks/cloud/useBackup.js";
import { useStorage } from "../hooks/cloud/useCloudData.js";

const GROUPS = ["session", "clip", "other"];

const itemRow = (t, item) => {
  const { kind, key, about, session, print } = item;
  const context = {
    session: about?.startedAt && formatDateTime(about.startedAt),
    clip: session?.about ? itemLabel(t, session) : t("storage.noLog"),
  };
  return {
    id: `${kind} ${key}`,
    group: GROUPS.includes(kind) ? kind : "other",
    startedAt: (session ?? item).about?.startedAt ?? 0,
    item,
    title: about?.title ?? kindName(t, kind),
    subtitle: dotted(
      context[kind] ?? kindName(t, kind),
      about?.sizeBytes && formatBytes(about.sizeBytes),
      !print && t("storage.notHere"),
    ),
  };
};

const otherRows = (t, { unfinished = [], exports = [], streams = [] } = {}) =>
  [
    ...unfinished.map(({ id, kind, receivedBytes, touchedAt }) => ({
      path: `/storage/${id}`,
      title: t("storage.unfinished"),
      subtitle: dotted(kindName(t, kind), formatBytes(receivedBytes), formatDateTime(touchedAt)),
    })),
    ...exports.map(({ id, sizeBytes }) => ({
      path: `/exports/${id}`,
      title: kindName(t, "export"),
      subtitle: dotted(sizeBytes && formatBytes(sizeBytes), t("storage.exportWhy")),
    })),
    ...streams.map(({ id, openedAt }) => ({
      path: `/live/cars/${id}`,
      title: t("storage.stream"),
      subtitle: dotted(formatDateTime(openedAt), t("storage.streamWhy")),
    })),
  ].map((row) => ({ ...row, id: row.path, group: "other", startedAt: Infinity }));

/** All that the server holds for the account, each with its own Delete. */
export const CloudStorageScreen = () => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const { report } = useBackupReport();
  const { data: storage, error } = useStorage();
  const [shown, show] = useState("session");
  if (!user) {
    return (
      <Screen title={t("storage.title")}>
        <SignInPrompt />
      </Screen>
    );
  }

  const rows = [...otherRows(t, storage), ...(report?.held ?? []).map((item) => itemRow(t, item))];
  const rowsOf = (name) => rows.filter(({ group }) => group === name);
  const usedBytes = Object.values(storage?.bytesByKind ?? {}).reduce(
    (sum, bytes) => sum + bytes,
    0,
  );
  const attachmentBytes = storage?.bytesByKind.attachment;
  return (
    <Screen
      title={t("storage.title")}
      subtitle={
        storage &&
        t("storage.used", { used: formatBytes(usedBytes), quota: formatBytes(storage.quotaBytes) })
      }
      list={{
        data: rowsOf(shown).sort((a, b) => b.startedAt - a.startedAt || 0),
        renderItem: ({ item: row }) => <StoredRow {...row} />,
        ListEmptyComponent: <EmptyState icon="cloud-outline" title={t("storage.empty")} />,
        ListFooterComponent: <DeleteCloudDataRow />,
      }}
    >
      {error && <Banner tone="warning" message={t("lastKnown", { problem: error.message })} />}
      <ChoiceRow
        options={GROUPS.map((value) => ({
          value,
          label: t(`storage.groups.${value}`, { number: rowsOf(value).length }),
        }))}
        value={shown}
        onChange={show}
      />
      {shown === "other" && (
        <AppText variant="secondary">
          {t("storage.elsewhere", { size: formatBytes(attachmentBytes ?? 0) })}
        </AppText>
      )}
    </Screen>
  );
};
