import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useScreenAwake } from "../../hooks/common/useScreenAwake.js";
import { TransferRow } from "../cloud/TransferRow.js";
import { AppText, Banner, Button, ProgressBar, Row } from "../common/index.js";

export const ExportProgress = ({
  progress: { step, fraction, waiting, stuckTransferId },
  onCancel,
}) => {
  const { t } = useTranslation("video");
  useScreenAwake();
  const label = t(`export.steps.${step}`);
  return (
    <>
      <Row style={styles.heading}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="secondary">{Math.floor(fraction * 100)}%</AppText>
      </Row>
      {stuckTransferId ? (
        <TransferRow transferId={stuckTransferId} />
      ) : (
        <ProgressBar label={label} value={fraction} />
      )}
      {waiting ? (
        <Banner tone="warning" message={waiting} />
      ) : (
        <AppText variant="secondary">{t("export.keepOpen")}</AppText>
      )}
      <Button label={t("export.cancel")} variant="danger" onPress={onCancel} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
