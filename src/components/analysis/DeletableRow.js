import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConfirmModal, IconButton, ListRow, Row } from "../common/index.js";

/** A ListRow with a delete button beside it, which asks first. */
export const DeletableRow = ({ onDelete, ...row }) => {
  const { t } = useTranslation("analysis");
  const [isAsking, setAsking] = useState(false);
  const confirm = () => {
    setAsking(false);
    onDelete();
  };
  return (
    <Row>
      <ListRow style={styles.fill} {...row} />
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t("delete", { name: row.title })}
        onPress={() => setAsking(true)}
      />
      <ConfirmModal
        destructive
        visible={isAsking}
        title={t("deleteQuestion", { name: row.title })}
        confirmLabel={t("common:delete")}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
