import { t } from "../../text/i18n.js";
import { lengthOf } from "../../timing/numbers.js";
import { formatLength, formatSpeed } from "../../utils/format.js";

// Four figures are tried at each of a lap's corners, so two deviations would often speak of noise.
const SURE_SIGMAS = 3;
export const FIGURES = ["entry", "braking", "minimum", "exit"];

export const formatFigure = (name, value, units) =>
  (name === "braking" ? formatLength : formatSpeed)(value, units);

/** By figure, `{by, margin, isSure}`: the driver's less the rival's, against the GPS error. */
export const differencesOf = ([own, rival]) =>
  Object.fromEntries(
    FIGURES.map((name) => {
      const by = own[name]?.value - rival[name]?.value;
      const margin = SURE_SIGMAS * lengthOf(own[name]?.error, rival[name]?.error);
      return [name, { by, margin, isSure: Math.abs(by) > margin }];
    }),
  );

/** The speed that surely differs most. One that goes the way of the time comes before any other. */
const tellingSpeed = ({ figures: [, rival], timesMs: [ownMs, rivalMs] }, differences) => {
  const explains = (name) => differences[name].by * (ownMs - rivalMs) < 0;
  // Time goes with the share of speed that is lost, so 5 km/h counts for more in the slow part.
  const shareOf = (name) => Math.abs(differences[name].by) / rival[name].value;
  return FIGURES.filter((name) => name !== "braking" && differences[name].isSure).sort(
    (a, b) => explains(b) - explains(a) || shareOf(b) - shareOf(a),
  )[0];
};

/** One sentence on a close-up's braking point and most telling speed, where they surely differ. */
export const verdictOf = (closeUp, units) => {
  if (!closeUp.figures) return t("analysis:verdict.gap");
  const differences = differencesOf(closeUp.figures);
  const told = ["braking", tellingSpeed(closeUp, differences)];
  const clauseOf = (name) => {
    const { by } = differences[name];
    const amount = formatFigure(name, Math.abs(by), units);
    return t(`analysis:verdict.${name}.${by < 0 ? "less" : "more"}`, { amount });
  };
  const names = FIGURES.filter((name) => told.includes(name) && differences[name].isSure);
  const [first, second] = names.map(clauseOf);
  return t(`analysis:verdict.${["none", "one", "two"][names.length]}`, { first, second });
};
