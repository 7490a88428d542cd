import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { withStintDriver } from "../../../core/analysis/drivers.js";
import { startingLineup } from "../../../core/model/lineup.js";
import { useLineupChange } from "../../hooks/endurance/useDriverSplit.js";
import { Badge, Button, OptionRow, SwitchRow } from "../common/index.js";
import { DriversModal } from "./DriversModal.js";

const OTHERS_KINDS = ["shared", "guest"];

const StintDriverModal = ({ session: { id, lineup }, laps, stint, onClose }) => {
  const { t } = useTranslation("endurance");
  const save = useLineupChange(id);
  const choose = (driver) => save(withStintDriver(lineup, laps, stint, driver));
  const begin = (owner) => save(startingLineup({ drivers: [owner], owner }));
  return (
    <DriversModal
      title={t("stint.whoDrove", { number: stint.number })}
      about={!lineup && t("stint.about")}
      drivers={lineup?.drivers ?? []}
      onAdd={lineup ? choose : begin}
      onClose={onClose}
      rows={lineup?.drivers.map((driver) => (
        <OptionRow
          key={driver}
          title={driver}
          selected={driver === stint.driver}
          onPress={() => choose(driver)}
        />
      ))}
    >
      {lineup && (
        <SwitchRow
          title={t("stint.isMe", { name: stint.driver })}
          subtitle={t("stint.isMeDetail")}
          value={stint.driver === lineup.owner}
          onChange={(isMe) => save({ ...lineup, owner: isMe ? stint.driver : null })}
        />
      )}
    </DriversModal>
  );
};

/** Names who drove a stint. In the user's own session, a tap corrects it. */
export const StintDriverButton = ({ split: { session, allLaps }, stint }) => {
  const { t } = useTranslation("endurance");
  const [isOpen, setOpen] = useState(false);
  if (OTHERS_KINDS.includes(session.kind)) {
    return stint.driver && <Badge icon="racing-helmet" label={stint.driver} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={stint.driver ? "pencil" : "racing-helmet"}
        label={stint.driver ?? t("stint.setDriver")}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <StintDriverModal
          session={session}
          laps={allLaps}
          stint={stint}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", maxWidth: "100%", minHeight: 44, marginTop: 6 },
});
