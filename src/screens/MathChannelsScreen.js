import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeletableRow } from "../components/analysis/DeletableRow.js";
import { MathChannelModal } from "../components/analysis/MathChannelModal.js";
import { Button, EmptyState, QueryView, Screen } from "../components/common/index.js";
import { useDeleteMathChannel, useMathChannels } from "../hooks/analysis/useMathChannels.js";

export const MathChannelsScreen = ({ route }) => {
  const { t } = useTranslation("analysis");
  const query = useMathChannels();
  const remove = useDeleteMathChannel();
  const [edited, setEdited] = useState(null);

  const renderChannels = (channels) =>
    channels.length === 0 ? (
      <EmptyState
        icon="function-variant"
        title={t("maths.emptyTitle")}
        message={t("maths.emptyMessage")}
      />
    ) : (
      channels.map((channel) => (
        <DeletableRow
          key={channel.id}
          title={channel.name}
          subtitle={[channel.expression, channel.unit].filter(Boolean).join(" · ")}
          onPress={() => setEdited(channel)}
          onDelete={() => remove(channel)}
        />
      ))
    );

  return (
    <Screen
      title={t("maths.title")}
      footer={<Button label={t("maths.add")} icon="plus" onPress={() => setEdited({})} />}
    >
      <QueryView query={query}>{renderChannels}</QueryView>
      {edited && query.data && (
        <MathChannelModal
          channel={edited}
          saved={query.data}
          lapChannelNames={route.params?.channelNames ?? []}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
};
