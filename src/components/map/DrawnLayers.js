import { memo, useMemo } from "react";
import Svg, { Circle, G, Line, Path } from "react-native-svg";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { pathData, toScreen } from "./mapView.js";

const ROAD_WIDTH_M = 8;
const ROUND = { fill: "none", strokeLinejoin: "round", strokeLinecap: "round" };

const Stroke = ({ plane, points, isClosed, ...paint }) => {
  const d = useMemo(() => pathData(plane, points, isClosed), [plane, points, isClosed]);
  return <Path d={d} {...ROUND} {...paint} />;
};

/** True to scale, except that it never shrinks out of sight. */
const Gate = ({ plane, view, line, shortest }) => {
  const [a, b] = line.ends.map((end) => toScreen(plane, view, end));
  const extra = (Math.max(1, shortest / Math.hypot(b.x - a.x, b.y - a.y)) - 1) / 2;
  const [dx, dy] = [extra * (b.x - a.x), extra * (b.y - a.y)];
  const ends = { x1: a.x - dx, y1: a.y - dy, x2: b.x + dx, y2: b.y + dy };
  return <Line {...ends} {...ROUND} stroke={line.color} strokeWidth={3} />;
};

/** Squares of `cellM` that move with the ground, since there are no pictures to judge by. */
const gridData = ({ left, top, scale }, { width, height }, cellM) => {
  const cell = cellM * scale;
  let d = "";
  for (let x = left % cell; x < width; x += cell) d += `M${x} 0V${height}`;
  for (let y = top % cell; y < height; y += cell) d += `M0 ${y}H${width}`;
  return d;
};

/** Everything on the drawn map that stays still while the dots move. */
export const DrawnLayers = memo(function DrawnLayers(props) {
  const { plane, view, size, cellM, outline, isOpen, paths, lines, pin, numbered } = props;
  const theme = usePalette();
  const { left, top, scale } = view;
  const pinAt = pin && toScreen(plane, view, pin);
  return (
    <Svg {...size}>
      {cellM && <Path d={gridData(view, size, cellM)} stroke={theme.muted} strokeOpacity={0.15} />}
      <G transform={`translate(${left} ${top}) scale(${scale})`}>
        {outline && (
          <Stroke
            plane={plane}
            points={outline}
            isClosed={!isOpen}
            stroke={theme.muted}
            strokeOpacity={paths.length > 0 ? 0.25 : 0.7}
            strokeWidth={Math.max(5 / scale, ROAD_WIDTH_M)}
          />
        )}
        {paths.map(({ id, points, color, width = 2 }) => (
          <Stroke
            key={id}
            plane={plane}
            points={points}
            stroke={color}
            strokeWidth={width / scale}
          />
        ))}
      </G>
      {lines.map(
        (line) =>
          line.ends && (
            <Gate key={line.key} {...{ plane, view, line }} shortest={numbered ? 38 : 14} />
          ),
      )}
      {pinAt && (
        <Circle cx={pinAt.x} cy={pinAt.y} r={26} fill={theme.tones.info.fill} opacity={0.2} />
      )}
      {pinAt && <Circle cx={pinAt.x} cy={pinAt.y} r={7} fill={theme.tones.info.fill} />}
    </Svg>
  );
});
