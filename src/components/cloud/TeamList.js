import { useTranslation } from "react-i18next";
import { teamSchema } from "../../../core/api/accountRules.js";
import { createTeam, useTeams } from "../../hooks/cloud/useCloudData.js";
import { ListRow, QueryView, Section } from "../common/index.js";
import { FormRow } from "./FormRow.js";

export const TeamList = ({ onOpen }) => {
  const { t } = useTranslation("cloud");
  return (
    <Section title={t("teams.title")}>
      <QueryView query={useTeams()}>
        {(teams) =>
          teams.map((team) => (
            <ListRow
              key={team.id}
              icon="account-group"
              tone="success"
              title={team.name}
              subtitle={t(`teams.as.${team.role}`, { count: team.memberCount })}
              onPress={() => onOpen(team)}
            />
          ))
        }
      </QueryView>
      <FormRow
        icon="plus"
        title={t("teams.new")}
        message={t("teams.why")}
        fields={[{ name: "name", input: "text", label: t("teams.name"), autoFocus: true }]}
        schema={teamSchema}
        send={createTeam}
        submitLabel={t("teams.create")}
        onDone={onOpen}
      />
    </Section>
  );
};
