import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useScreenAwake } from "../../hooks/common/useScreenAwake.js";
import { Banner, EmptyState } from "../common/index.js";
import { CarCard } from "./CarCard.js";

export const PIT_WALL_WIDTH = 1600;

const Cars = ({ cars, controlsOf }) => {
  useScreenAwake();
  return (
    <View style={styles.cars}>
      {cars.map((car) => (
        <CarCard key={car.id} car={car} style={styles.car}>
          {controlsOf?.(car)}
        </CarCard>
      ))}
    </View>
  );
};

/**
 * The cars of a feed, side by side where there is room. `remedy` goes with the reason for an outage,
 * and `controlsOf(car)` under each car's figures.
 */
export const PitWall = ({ feed: { state, cars }, remedy, controlsOf }) => {
  const { t } = useTranslation("streaming");
  const standing = state === "open" && !cars ? "connecting" : state;
  const words = {
    title: t([`wall.states.${standing}.title`, "wall.states.blocked.title"]),
    message: t([`wall.states.${standing}.message`, `cloud:blocked.${standing}`]),
  };
  if (!cars?.length) {
    return (
      <EmptyState icon={standing === "connecting" ? "access-point" : "access-point-off"} {...words}>
        {remedy}
      </EmptyState>
    );
  }
  return (
    <>
      {state !== "open" && (
        <Banner tone="warning" {...words}>
          {remedy}
        </Banner>
      )}
      <Cars cars={cars} controlsOf={controlsOf} />
    </>
  );
};

const styles = StyleSheet.create({
  cars: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: 12 },
  car: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
