import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../../core/utils/format.js";
import { useExportHistory } from "../../hooks/video/useExport.js";
import { Badge, Confirmed, IconButton, ListRow, Row, Section } from "../common/index.js";

const TONES = { done: "success", failed: "danger", cancelled: "neutral" };

// A finished export has an error only if the gallery did not take it.
const removalNoteOf = ({ outputUri, error }) => {
  if (!outputUri) return "export.removeEntry";
  return error ? "export.removeOnlyCopy" : "export.removeCopy";
};

export const ExportHistory = ({ sessionId }) => {
  const { t } = useTranslation("video");
  const { exports, share, remove } = useExportHistory(sessionId);
  const ended = exports.filter(({ state }) => state in TONES);
  if (!ended.length) return null;
  return (
    <Section title={t("export.history")}>
      {ended.map((each) => (
        <ListRow
          key={each.id}
          title={each.title}
          subtitle={each.error ?? formatDateTime(each.createdAt)}
          right={
            <Row>
              {each.outputUri && (
                <IconButton
                  icon="share-variant"
                  label={t("export.share", { title: each.title })}
                  onPress={() => share(each)}
                />
              )}
              <Confirmed
                mutation={remove}
                input={each}
                title={t("export.removeTitle", { title: each.title })}
                message={t(removalNoteOf(each))}
                confirmLabel={t("clips.removeConfirm")}
              >
                {(ask) => (
                  <IconButton
                    icon="delete-outline"
                    label={t("export.remove", { title: each.title })}
                    onPress={ask}
                  />
                )}
              </Confirmed>
            </Row>
          }
        >
          <Badge tone={TONES[each.state]} label={t(`export.states.${each.state}`)} />
        </ListRow>
      ))}
    </Section>
  );
};
