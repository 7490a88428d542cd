import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChoiceRow, IconButton, ListRow } from "../common/index.js";
import { DriversModal } from "./DriversModal.js";

/** Who shares the car, who of them starts, and which one is the user. */
export const LineupModal = ({ race: { drivers, owner }, onChange, onClose }) => {
  const { t } = useTranslation("endurance");
  const others = (driver) => drivers.filter((other) => other !== driver);
  // In a fixed order, so that nothing moves when another driver is to start.
  const options = [...drivers].sort().map((driver) => ({ value: driver, label: driver }));
  return (
    <DriversModal
      title={t("drivers.title")}
      about={t("drivers.about")}
      drivers={drivers}
      onAdd={(name) =>
        onChange({ drivers: [...drivers, name], owner: drivers.length > 0 ? owner : name })
      }
      onClose={onClose}
      rows={options.map(({ value: name }) => (
        <ListRow
          key={name}
          title={name}
          style={styles.driver}
          right={
            <IconButton
              icon="close"
              tone="danger"
              label={t("drivers.remove", { name })}
              onPress={() =>
                onChange({ drivers: others(name), owner: owner === name ? null : owner })
              }
            />
          }
        />
      ))}
    >
      {drivers.length > 1 && (
        <ChoiceRow
          label={t("drivers.starts")}
          options={options}
          value={drivers[0]}
          onChange={(first) => onChange({ drivers: [first, ...others(first)] })}
        />
      )}
      {drivers.length > 0 && (
        <ChoiceRow
          label={t("drivers.whoAmI")}
          options={[...options, { value: null, label: t("drivers.notDriving") }]}
          value={owner}
          onChange={(next) => onChange({ owner: next })}
        />
      )}
    </DriversModal>
  );
};

const styles = StyleSheet.create({ driver: { paddingVertical: 2, paddingRight: 4 } });
