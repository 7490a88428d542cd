import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStreamingSetup } from "../../hooks/useStreamingSetup.js";
import { Button, ListRow, SwitchRow } from "../common/index.js";
import { StreamingKeyModal } from "./StreamingKeyModal.js";

/** Session setup's switch for live streaming, or why it is off and the way to turn it on. */
export const StreamingOption = ({ value, onChange }) => {
  const { t } = useTranslation("streaming");
  const navigation = useNavigation();
  const { state, checkAgain, keySaving, keyRemoval } = useStreamingSetup();
  const [isAskingKey, setAskingKey] = useState(false);
  const isReady = state === "ready";
  useEffect(() => {
    if (value && !isReady) onChange(false);
  }, [value, isReady, onChange]);

  const row = {
    icon: "broadcast",
    tone: "danger",
    title: t("title"),
    subtitle: t(`states.${state}`),
  };
  const remedies = {
    signedOut: () => navigation.navigate("Account"),
    noKey: () => setAskingKey(true),
    unreachable: checkAgain,
  };
  const onSaved = () => {
    setAskingKey(false);
    onChange(true);
  };

  return (
    <>
      {isReady ? (
        <SwitchRow {...row} value={value} onChange={onChange} />
      ) : (
        <ListRow {...row} onPress={remedies[state]} />
      )}
      {isReady && value && (
        <Button
          label={t("signOut")}
          variant="plain"
          busy={keyRemoval.isPending}
          onPress={() => keyRemoval.mutate()}
        />
      )}
      {isAskingKey && (
        <StreamingKeyModal
          saving={keySaving}
          onSaved={onSaved}
          onClose={() => setAskingKey(false)}
        />
      )}
    </>
  );
};
