import { StyleSheet } from "react-native";
import { formatDelta } from "../../../core/utils/format.js";
import { Button, Row } from "../common/index.js";

const STEPS_MS = [-1000, -100, 100, 1000];

/** `describe(step)` gives what a screen reader says for a step such as "+0.1 s". */
export const StepButtons = ({ describe, onStep }) => (
  <Row>
    {STEPS_MS.map((stepMs) => {
      const label = `${formatDelta(stepMs, stepMs % 1000 ? 1 : 0)} s`;
      return (
        <Button
          key={stepMs}
          label={label}
          aria-label={describe(label)}
          variant="secondary"
          repeats
          style={styles.step}
          onPress={() => onStep(stepMs)}
        />
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: 0 },
});
