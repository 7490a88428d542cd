import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { streamingKeySchema } from "../../../core/api/liveStream.js";
import { useStreamingSetup } from "../../hooks/streaming/useStreamingSetup.js";
import { FormRow } from "../cloud/FormRow.js";
import { Button, ListRow, SwitchRow } from "../common/index.js";

/** Session setup's switch for live streaming, or why it is off and the way to turn it on. */
export const StreamingOption = ({ value, onChange }) => {
  const { t } = useTranslation("streaming");
  const navigation = useNavigation();
  const { state, checkAgain, saveKey, keyRemoval } = useStreamingSetup();
  const isReady = state === "ready";
  useEffect(() => {
    if (value && !isReady) onChange(false);
  }, [value, isReady, onChange]);

  const row = { icon: "broadcast", title: t("title"), subtitle: t(`states.${state}`) };
  if (state === "noKey") {
    const fields = [{ name: "key", label: t("key"), hint: t("keyHint"), input: "otherHandle" }];
    return (
      <FormRow
        {...row}
        fields={fields}
        schema={streamingKeySchema}
        submitLabel={t("signIn")}
        send={saveKey}
        onDone={() => onChange(true)}
      />
    );
  }
  if (!isReady) {
    const remedies = { signedOut: () => navigation.navigate("Account"), unreachable: checkAgain };
    return <ListRow {...row} onPress={remedies[state]} />;
  }
  return (
    <>
      <SwitchRow {...row} value={value} onChange={onChange} />
      {value && (
        <Button
          label={t("signOut")}
          variant="plain"
          busy={keyRemoval.isPending}
          onPress={() => keyRemoval.mutate()}
        />
      )}
    </>
  );
};
