import { useTranslation } from "react-i18next";
import { useDownloadedLogs } from "../../hooks/home/useRecentSessions.js";
import { Section } from "../common/index.js";
import { SessionRow } from "../home/SessionRow.js";

/** Teammates' logs stay with the account that fetched them, until they are opened and deleted. */
export const DownloadedLogs = ({ onOpen }) => {
  const { t } = useTranslation("cloud");
  const sessions = useDownloadedLogs();
  if (sessions.length === 0) return null;
  return (
    <Section title={t("logs.downloaded")}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onOpen={onOpen} />
      ))}
    </Section>
  );
};
