import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { useExportGate } from "../../hooks/video/useExport.js";
import { NetworkQuestion } from "../cloud/NetworkQuestion.js";
import { AppText, Banner, Button } from "../common/index.js";

/** What the export would transfer, and the button that agrees to it. */
export const ExportStart = ({ plan, busy, onStart }) => {
  const { t } = useTranslation("video");
  const navigation = useNavigation();
  const { isSignedIn, heldBecause } = useExportGate(plan);

  if (!isSignedIn) {
    return (
      <>
        <AppText variant="secondary">{t("export.signInHint")}</AppText>
        <Button label={t("export.signIn")} onPress={() => navigation.navigate("Account")} />
      </>
    );
  }
  const mustAsk = heldBecause === "askNetwork";
  const isHeld = Boolean(heldBecause) && !mustAsk;
  const sizes = {
    upload: formatBytes(plan.uploadBytes),
    download: formatBytes(plan.mostDownloadBytes),
  };
  return (
    <>
      {mustAsk && <NetworkQuestion />}
      {isHeld && <Banner tone="warning" message={t(`export.held.${heldBecause}`)} />}
      <AppText variant="secondary">
        {t(plan.uploadBytes ? "export.transfer" : "export.transferDownOnly", sizes)}
      </AppText>
      <Button
        label={t("export.start")}
        disabled={plan.isTooLong}
        busy={busy}
        onPress={() => onStart({ approved: false })}
      />
      {isHeld && (
        <Button
          label={t("export.startAnyway")}
          variant="secondary"
          disabled={plan.isTooLong || busy}
          onPress={() => onStart({ approved: true })}
        />
      )}
    </>
  );
};
