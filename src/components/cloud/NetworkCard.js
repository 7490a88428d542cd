import { useTranslation } from "react-i18next";
import { useNetwork } from "../../hooks/cloud/useDataUse.js";
import { AppText, Card, IconSquare, Row } from "../common/index.js";
import { NetworkQuestion } from "./NetworkQuestion.js";

const LOOKS = {
  offline: ["cloud-off-outline", "neutral"],
  noInternet: ["wifi-alert", "warning"],
  metered: ["signal-cellular-3", "warning"],
  unasked: ["wifi", "warning"],
  unmetered: ["wifi", "success"],
};

const situationOf = ({ online, lacksInternet, cost }) => {
  if (!online) return "offline";
  return lacksInternet ? "noInternet" : cost;
};

export const NetworkCard = () => {
  const { t } = useTranslation("cloud");
  const network = useNetwork();
  const situation = situationOf(network);
  const [icon, tone] = LOOKS[situation];
  const isUpToDriver = network.online && !network.lacksInternet && !network.expensive;
  return (
    <Card>
      <Row>
        <IconSquare name={icon} tone={tone} />
        <AppText variant="strong">{t(`network.now.${situation}`)}</AppText>
      </Row>
      <AppText variant="secondary">{t(`network.why.${situation}`)}</AppText>
      {isUpToDriver && <NetworkQuestion />}
    </Card>
  );
};
