import { useTranslation } from "react-i18next";
import { LogList } from "../components/cloud/LogList.js";
import { MemberList } from "../components/cloud/MemberList.js";
import { EmptyState, QueryView, Screen, Section } from "../components/common/index.js";
import { useSignedInUser } from "../hooks/cloud/useAccount.js";
import { useTeam, useTeamLogs } from "../hooks/cloud/useCloudData.js";

export const TeamScreen = ({ route, navigation }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const query = useTeam(route.params.teamId);
  const logs = useTeamLogs(route.params.teamId);

  if (!user || query.error?.status === 404) {
    return (
      <Screen>
        <EmptyState icon="account-group" title={t(user ? "team.gone" : "team.signedOut")} />
      </Screen>
    );
  }

  return (
    <Screen title={query.data?.name}>
      <QueryView query={query}>
        {(team) => (
          <>
            <Section title={t("logs.title")}>
              <LogList query={logs} empty={t("logs.empty.shared", { returnObjects: true })} />
            </Section>
            <MemberList team={team} onLeft={() => navigation.goBack()} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
