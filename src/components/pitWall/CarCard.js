import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatReading } from "../../../core/cockpit/fields.js";
import { AppText, Badge, Banner, Card, Row } from "../common/index.js";
import { DataCredit } from "../map/DataCredit.js";
import { CarFigures } from "./CarFigures.js";
import { CarMap } from "./CarMap.js";
import { LiveLapList } from "./LiveLapList.js";
import { wordAge } from "./wordAge.js";

const TONES = { live: "success", late: "warning", waiting: "neutral", ended: "neutral" };

const Heading = ({ car }) => {
  const { t } = useTranslation("streaming");
  const { vehicleName, handle, trackName, standing, ageMs } = car;
  const name = car.driver ?? (vehicleName && handle);
  const about = [name && t("wall.driver", { name }), trackName].filter(Boolean).join(" · ");
  return (
    <View style={styles.heading}>
      <AppText variant="section">{vehicleName || handle}</AppText>
      {about ? <AppText variant="secondary">{about}</AppText> : null}
      <Row wrap>
        <Badge label={t(`wall.standings.${standing}`)} tone={TONES[standing]} />
        {car.inPit && standing !== "ended" && <Badge label={t("wall.inPit")} tone="info" />}
        {!car.hasFix && standing === "live" && <Badge label={t("wall.noGps")} tone="warning" />}
        {ageMs !== null && (
          <AppText variant="caption">{t("wall.updated", { age: wordAge(t, ageMs) })}</AppText>
        )}
      </Row>
    </View>
  );
};

const Alarms = ({ readings }) => {
  const { t } = useTranslation("recording");
  return readings
    .filter(({ isRaised }) => isRaised)
    .map(({ channel, value }) => (
      <Banner
        key={channel}
        tone="danger"
        title={t(`alarms.raised.${channel}`)}
        message={value === null ? t("alarms.noReading") : formatReading(channel, value)}
      />
    ));
};

/** One car. Its parts stand in a row if the card is wide. Children go under the map. */
export const CarCard = ({ car, style, children }) => (
  <Card testID="live-car" style={style}>
    <Heading car={car} />
    <Alarms readings={car.readings} />
    <View style={styles.parts}>
      <View style={styles.part}>
        <CarFigures car={car} />
      </View>
      <View style={styles.part}>
        <CarMap car={car} />
        <DataCredit dataSets={[car.outlineCredit]} />
        {children}
      </View>
      <View style={styles.part}>
        <LiveLapList
          laps={car.laps}
          bestLap={car.bestLap}
          context={car.isPointToPoint ? "run" : undefined}
        />
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  heading: { gap: 4 },
  parts: { flexDirection: "row", flexWrap: "wrap", columnGap: 24, rowGap: 16 },
  part: { flexBasis: 260, flexGrow: 1, flexShrink: 1, gap: 12 },
});
