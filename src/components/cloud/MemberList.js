import { useTranslation } from "react-i18next";
import { MAX_TEAM_MEMBERS, inviteSchema } from "../../../core/api/accountRules.js";
import { useTeamActions } from "../../hooks/cloud/useCloudData.js";
import { Badge, Button, Confirmed, IconButton, ListRow, Section } from "../common/index.js";
import { FormRow } from "./FormRow.js";

export const MemberList = ({ team, onLeft }) => {
  const { t } = useTranslation("cloud");
  const { invite, remove, leave } = useTeamActions(team.id);
  const isOwner = team.role === "owner";
  const ownersFarewell = team.members.length > 1 ? "team.leaveAsOwner" : "team.leaveAsLast";

  const removeButton = ({ userId, handle }) => (
    <Confirmed
      mutation={remove}
      input={userId}
      title={t("team.removeQuestion", { handle })}
      message={t("team.removeWhy")}
      confirmLabel={t("team.remove")}
    >
      {(ask) => (
        <IconButton
          icon="account-minus"
          tone="danger"
          label={t("team.removeWho", { handle })}
          onPress={ask}
        />
      )}
    </Confirmed>
  );

  const rightOf = (member) => {
    if (member.role === "owner") return <Badge label={t("team.owner")} tone="info" />;
    return isOwner ? removeButton(member) : undefined;
  };

  return (
    <Section title={t("team.members", { size: team.members.length, max: MAX_TEAM_MEMBERS })}>
      {isOwner && (
        <FormRow
          icon="account-plus"
          title={t("team.invite")}
          message={t("team.inviteWhy")}
          fields={[
            { name: "handle", input: "otherHandle", label: t("account.handle"), autoFocus: true },
          ]}
          schema={inviteSchema}
          send={invite}
          submitLabel={t("team.send")}
        />
      )}
      {team.members.map((member) => (
        <ListRow
          key={member.userId}
          icon="account"
          tone="neutral"
          title={member.handle}
          right={rightOf(member)}
        />
      ))}
      <Confirmed
        mutation={leave}
        title={t("team.leaveQuestion", { name: team.name })}
        message={t(isOwner ? ownersFarewell : "team.leaveWhy")}
        confirmLabel={t("team.leaveConfirm")}
        onDone={onLeft}
      >
        {(ask) => <Button label={t("team.leave")} variant="danger" onPress={ask} />}
      </Confirmed>
    </Section>
  );
};
