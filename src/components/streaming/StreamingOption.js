import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { streamingKeySchema } from "../../../core/api/liveStream.js";
import { useStreamingSetup } from "../../hooks/streaming/useStreamingSetup.js";
import { FormRow } from "../cloud/FormRow.js";
import { Banner, Button, ListRow, OptionRow, SwitchRow } from "../common/index.js";
import { CrewChannelsOption } from "./CrewChannelsOption.js";
import { LinkCard } from "./LinkCard.js";

const Obstacle = ({ name }) => {
  const { t } = useTranslation("streaming");
  const navigation = useNavigation();
  return (
    <Banner tone="warning" title={t(`stream.${name}.title`)} message={t(`stream.${name}.detail`)}>
      {name !== "offline" && (
        <Button label={t("openDataUse")} onPress={() => navigation.navigate("DataUse")} />
      )}
    </Banner>
  );
};

const PodiumChoice = ({ hasKey, podium, choose, saveKey, keyRemoval }) => {
  const { t } = useTranslation("streaming");
  const row = { icon: "podium", title: t("podium.title") };
  if (!hasKey) {
    const key = { name: "key", label: t("podium.key"), hint: t("podium.keyHint") };
    return (
      <FormRow
        {...row}
        subtitle={t("podium.needsKey")}
        fields={[{ ...key, input: "otherHandle" }]}
        schema={streamingKeySchema}
        submitLabel={t("podium.signIn")}
        send={saveKey}
        onDone={() => choose({ podium: true })}
      />
    );
  }
  return (
    <>
      <OptionRow
        {...row}
        role="checkbox"
        subtitle={t("podium.about")}
        selected={podium}
        onPress={() => choose({ podium: !podium })}
      />
      <Button
        label={t("podium.signOut")}
        variant="plain"
        busy={keyRemoval.isPending}
        onPress={() => keyRemoval.mutate()}
      />
    </>
  );
};

const Audience = ({ setup }) => {
  const { t } = useTranslation("streaming");
  const { teams, teamId, link, choose } = setup;
  return (
    <>
      {teams.map(({ id, name }) => (
        <OptionRow
          key={id}
          role="checkbox"
          icon="account-group"
          title={name}
          subtitle={t("setup.team")}
          selected={id === teamId}
          onPress={() => choose({ teamId: id === teamId ? null : id })}
        />
      ))}
      <OptionRow
        role="checkbox"
        icon="qrcode"
        title={t("link.title")}
        subtitle={t("link.about")}
        selected={Boolean(link)}
        onPress={() => choose({ hasLink: !link })}
      />
      {link && (
        <LinkCard link={link}>
          <Button label={t("link.replace")} variant="plain" onPress={setup.renewLink} />
        </LinkCard>
      )}
      {setup.hasPlatform && <PodiumChoice {...setup} />}
      {Boolean(teamId || link) && <CrewChannelsOption />}
    </>
  );
};

/** Session setup's switch for live streaming, who may watch, and what stands in the way. */
export const StreamingOption = ({ value, onChange }) => {
  const { t } = useTranslation("streaming");
  const navigation = useNavigation();
  const setup = useStreamingSetup();
  const { isOn, hasAudience, obstacle } = setup;
  useEffect(() => {
    if (value !== hasAudience) onChange(hasAudience);
  }, [value, hasAudience, onChange]);

  const row = { icon: "broadcast", title: t("title") };
  if (!setup.isSignedIn) {
    const signIn = () => navigation.navigate("Account");
    return <ListRow {...row} subtitle={t("setup.signedOut")} onPress={signIn} />;
  }
  return (
    <>
      <SwitchRow
        {...row}
        subtitle={obstacle && !isOn ? t(`stream.${obstacle}.title`) : t("setup.about")}
        value={isOn}
        onChange={setup.setOn}
      />
      {isOn && obstacle && <Obstacle name={obstacle} />}
      {isOn && <Audience setup={setup} />}
      {isOn && !hasAudience && <Banner tone="warning" message={t("setup.nobody")} />}
    </>
  );
};
