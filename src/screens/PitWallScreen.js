import { useTranslation } from "react-i18next";
import { Button, Confirmed, Screen } from "../components/common/index.js";
import { CrewMessages } from "../components/pitWall/CrewMessages.js";
import { PIT_WALL_WIDTH, PitWall } from "../components/pitWall/PitWall.js";
import { useSignedInUser } from "../hooks/cloud/useAccount.js";
import { useLinkRevocation, useTeamFeed } from "../hooks/streaming/usePitWall.js";

const RevokeButton = ({ carId }) => {
  const { t } = useTranslation("streaming");
  const label = t("link.revoke");
  return (
    <Confirmed
      mutation={useLinkRevocation()}
      input={carId}
      title={t("link.revokeQuestion")}
      message={t("link.revokeEffect")}
      confirmLabel={label}
    >
      {(ask) => <Button label={label} variant="danger" onPress={ask} />}
    </Confirmed>
  );
};

export const PitWallScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation("streaming");
  const user = useSignedInUser();
  const feed = useTeamFeed();
  const remedy = i18n.exists(`cloud:blocked.${feed.state}`) && (
    <Button label={t("openDataUse")} onPress={() => navigation.navigate("DataUse")} />
  );
  const controlsOf = (car) => (
    <>
      <CrewMessages car={car} />
      {car.hasLink && car.handle === user.handle && <RevokeButton carId={car.id} />}
    </>
  );
  return (
    <Screen title={t("wall.title")} maxWidth={PIT_WALL_WIDTH}>
      <PitWall feed={feed} remedy={remedy} controlsOf={controlsOf} />
    </Screen>
  );
};
